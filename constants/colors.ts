const light = {
  page: "#ECE7DA",
  card: "#F7F4EA",
  ink: "#2F2B22",
  muted: "#635946",
  hairline: "#D3C9B2",
  accent: "#3A6444",
  onAccent: "#FFFFFF",
  marker: "#F5E6A8",
  star: "#7F5A00",
  danger: "#A52F3C",
  scrim: "#2F2B2273",
};

export type ColorName = keyof typeof light;

const dark: Record<ColorName, string> = {
  page: "#191A16",
  card: "#252721",
  ink: "#E4E1D5",
  muted: "#B0AD9C",
  hairline: "#45483D",
  accent: "#93C294",
  onAccent: "#14200F",
  marker: "#3E3818",
  star: "#E6C25A",
  danger: "#F29296",
  scrim: "#000000A6",
};

export const COLORS = { light, dark };
