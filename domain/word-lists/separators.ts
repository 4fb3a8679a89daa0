import { isHeader } from "./headings";
import { linesOf, LIST_MARKER } from "./lines";
import { HAN, KANA } from "./scripts";
import { sampleOf } from "./table";

/** The separators on offer by name. Any other text can serve as one too. */
export const SEPARATORS = {
  tab: "\t",
  comma: ",",
  semicolon: ";",
  bar: "|",
  dash: " - ",
  equals: "=",
  colon: ":",
  wideComma: "，",
  space: " ",
  none: "",
} as const;
export type SeparatorName = keyof typeof SEPARATORS;

const { tab, comma, semicolon, bar, dash, equals, colon, wideComma, space, none } = SEPARATORS;

/** Programs write these, and put quotes around a cell that holds one. People type the others. */
export const QUOTING_SEPARATORS: readonly string[] = [tab, comma, semicolon, bar];

const EAST_ASIAN = String.raw`${HAN}${KANA}\p{Script=Hangul}`;

/** How each typed separator looks between two cells. A space counts only where no phrase has one. */
export const TYPED_MARKS = new Map<string, RegExp>([
  [dash, /\s(?:--?|[−－])\s|[–—―]{1,2}/],
  [equals, /=>?|＝|->|→/],
  [colon, /(?<!\d):|:(?!\d)|：/],
  [wideComma, /[，、]/],
  [
    space,
    new RegExp(
      String.raw`(?<=\S)(?:\s{2,}|\u3000)|(?<=[${HAN}${KANA}])\s(?=\p{L})|(?<=[a-zà-ÿ\]/])\s(?=(?:[a-z]{1,4}\.\s?)?[${EAST_ASIAN}])`,
      "iu"
    ),
  ],
]);

const QUOTED = /"[^"]*"/g;
const SAMPLE_CHARACTERS = 200_000;
// A tab is hardly ever part of a meaning, while punctuation often is.
const WEIGHTS = { tab: 3, deliberate: 1, punctuation: 0.6 };

export function withoutQuotedText(text: string): string {
  return text.replace(QUOTED, "_");
}

function weightOf(separator: string, cells: string[]): number {
  const spacedAsInProse =
    (separator === comma || separator === semicolon) &&
    cells.slice(1).every((cell) => /^(?:\s|\d{3}\b|$)/.test(cell));
  if (spacedAsInProse || separator === colon || separator === wideComma) {
    return WEIGHTS.punctuation;
  }
  return separator === tab ? WEIGHTS.tab : WEIGHTS.deliberate;
}

function weigh(separator: string, lines: string[]) {
  const splits = lines
    .map((line) => line.split(TYPED_MARKS.get(separator) ?? separator))
    .filter((cells) => cells.length > 1);
  const weights = splits.map((cells) => weightOf(separator, cells));
  const isDeliberate =
    separator !== space && weights.some((weight) => weight >= WEIGHTS.deliberate);
  return {
    separator,
    isLikely: isDeliberate || splits.length * 2 > lines.length,
    splitsHeader: splits.slice(0, 5).some(isHeader),
    score: Math.round(10 * sum(weights)),
    firstCellLength: sum(splits.map(([first = ""]) => first.length)) / splits.length,
  };
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/**
 * The separator of the header, or else the one that splits the most lines, or else the one that
 * comes first in them. Counting cells, as CSV libraries do, fails on titles and one-word lines.
 */
export function guessSeparator(text: string): string {
  const start = text
    .slice(0, SAMPLE_CHARACTERS)
    .replace(/(?<=^|[\t,;|] ?)"(?:[^"]|"")*"(?=$|[\t,;|])/gm, (cell) =>
      cell.replace(/\P{L}+/gu, "_")
    );
  const lines = sampleOf(linesOf(start)).map((line) => line.text.replace(LIST_MARKER, "").trim());
  const [best] = Object.values(SEPARATORS)
    .filter((separator) => separator !== none)
    .map((separator) => weigh(separator, lines))
    .filter(({ isLikely, splitsHeader }) => isLikely || splitsHeader)
    .filter((found) => found.firstCellLength > 0 || QUOTING_SEPARATORS.includes(found.separator))
    .sort(
      (one, other) =>
        Number(other.splitsHeader) - Number(one.splitsHeader) ||
        other.score - one.score ||
        // Spaces that only line up the cells come before the real separator.
        Number(one.separator === space) - Number(other.separator === space) ||
        one.firstCellLength - other.firstCellLength
    );
  return best?.separator ?? none;
}
