import { linesOf, LIST_MARKER } from "./lines";
import { SEPARATORS, TYPED_MARKS } from "./separators";
import { sampleOf, type Row } from "./table";

const { dash, equals, colon, none } = SEPARATORS;
const INTERCHANGEABLE: readonly string[] = [dash, equals, colon];
// People who type "sol - sun" on one line type "mar: sea" or "luna- moon" on the next.
const ANY_MARK = /(?:\s[-–—=]\s|[-:]\s|：)(?=\s*\S)/;

function markOf(separator: string): RegExp {
  return TYPED_MARKS.get(separator) ?? new RegExp(separator.replace(/[^\w\s]/g, "\\$&"));
}

/** Cuts at the first marks only, so that later ones stay in the meaning. */
function cut(text: string, mark: RegExp, width: number): string[] {
  const found = width > 1 ? mark.exec(text) : null;
  if (!found) {
    return [text];
  }
  const rest = text.slice(found.index + found[0].length);
  return [text.slice(0, found.index), ...cut(rest, mark, width - 1)];
}

function cellsOf(text: string, mark: RegExp, width: number): string[] {
  const marker = LIST_MARKER.exec(text)?.[0] ?? "";
  const [first = "", ...rest] = cut(`${text.slice(marker.length).trim()} `, mark, width);
  return [marker + first, ...rest];
}

/** Two cells, unless every line has more, as in "学校 - がっこう - school". */
function sharedWidth(text: string, mark: RegExp): number {
  const widths = sampleOf(linesOf(text))
    .map((line) => cellsOf(line.text, mark, 6).length)
    .filter((width) => width > 1);
  return widths.length > 1 ? Math.min(...widths) : 2;
}

/** Splits lines as people type them, where a quotation mark is only text. */
export function* splitTyped(whole: string, separator: string): Generator<Row> {
  const mark = markOf(separator);
  const width = separator === none ? 1 : sharedWidth(whole, mark);
  for (const { line, text } of linesOf(whole)) {
    const cells = cellsOf(text, mark, width);
    const hasOtherMark = cells.length === 1 && INTERCHANGEABLE.includes(separator);
    yield { line, cells: hasOtherMark ? cellsOf(text, ANY_MARK, 2) : cells };
  }
}
