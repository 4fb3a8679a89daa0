export const SPACE = { tiny: 4, small: 8, medium: 12, large: 16, wide: 24, huge: 32 } as const;

export const RADIUS = { small: 8, field: 12, card: 16, sheet: 28, tray: 36, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 500;

export const FLOATING_SHADOW = "0 4px 16px rgba(0, 0, 0, 0.18)";

export const FADE_DURATION = 180;

/** A picker with at least this many rows gets a search field. */
export const MIN_ROWS_FOR_SEARCH = 9;
