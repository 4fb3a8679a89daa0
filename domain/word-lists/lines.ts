export interface Line {
  /** Counted from 1. */
  line: number;
  text: string;
  /** Where the line starts in the whole text. */
  offset: number;
}

// A code fence, or the rule under a Markdown table's header.
const DECORATION = /^(?:```\w*|[|: ]*---[-|: ]*)$/;

/** The lines that say something, one at a time, so that a reader can stop at a limit. */
export function* linesOf(whole: string): Generator<Line> {
  for (let offset = 0, line = 1; offset < whole.length; line += 1) {
    const lineBreak = whole.indexOf("\n", offset);
    const end = lineBreak < 0 ? whole.length : lineBreak;
    const text = whole.slice(offset, end);
    const trimmed = text.trim();
    if (trimmed !== "" && !DECORATION.test(trimmed)) {
      yield { line, text, offset };
    }
    offset = end + 1;
  }
}

/** "1.", "2)", "③" or a bullet. "-ing" and "1.5 liters" have none. */
export const LIST_MARKER = /^\s*(?:[(（]?\d{1,5}[.)、．）](?!\d)|[①-⑳•・●▪◦\uf0b7]|[-*–](?=\s))\s*/;
