import { isHeader } from "./headings";
import { hasText, mostOf, type Row } from "./table";

const SHORTEST_RUN_OF_WORDS = 4;

/**
 * Gives each word a line when all stand on one: Quizlet's export with semicolons between its rows,
 * or "apple, pear, plum, fig".
 */
export function breakSingleLine(text: string, chosenSeparator: string | undefined): string {
  const line = text.trim();
  if (line.includes("\n")) {
    return text;
  }
  const [firstRow = ""] = line.split(";", 1);
  const separator = ["\t", " - ", ","].find((candidate) => firstRow.includes(candidate));
  if (separator && firstRow !== line && !firstRow.includes('"')) {
    return line.replace(new RegExp(`;(?=[^\\s;][^;]*${separator}|$)`, "g"), "\n");
  }
  const betweenWords = /[,;] |[，、]/g;
  const words = line.split(betweenWords, SHORTEST_RUN_OF_WORDS);
  const isRunOfWords =
    !chosenSeparator &&
    words.length === SHORTEST_RUN_OF_WORDS &&
    !isHeader(words) &&
    !/[\t,;|:：=–—"]| - /.test(words.join(""));
  return isRunOfWords ? line.replace(betweenWords, "\n") : text;
}

/** Undoes the splits that fell inside "bank, bench" or "1,000". */
function rejoinProse(cells: string[], separator: string): string[] {
  const joined = cells.slice(0, 2);
  for (const cell of cells.slice(2)) {
    const continues =
      cell.startsWith(" ") || (/^\d{3}\b/.test(cell) && /\d$/.test(joined.at(-1) ?? ""));
    joined.push(continues ? `${joined.pop()}${separator}${cell}` : cell);
  }
  return joined;
}

function likelyWidth(rows: Row[], separator: string): number {
  const split = rows.map((row) => row.cells).filter((cells) => cells.length > 1);
  const alwaysSpaced = mostOf(split, ([, second = ""]) => second.startsWith(" "));
  return alwaysSpaced
    ? split.reduce((least, cells) => Math.min(least, cells.length), Infinity)
    : split.reduce((most, cells) => Math.max(most, rejoinProse(cells, separator).length), 2);
}

/**
 * Quizlet and people leave a meaning's commas unquoted, which makes its row too wide. The meaning is
 * put together again where that can be done in one way only; otherwise the row is flagged.
 */
export function mendWideRows(rows: Row[], separator: string, headerWidth: number): Row[] {
  const width = headerWidth > 1 ? headerWidth : likelyWidth(rows, separator);
  return rows.map((row) => {
    if (row.flaw || !row.cells.slice(width).some(hasText)) {
      return row;
    }
    const [first = "", ...rest] = row.cells;
    const cells = width === 2 ? [first, rest.join(separator)] : rejoinProse(row.cells, separator);
    return cells.length === width ? { ...row, cells } : { ...row, flaw: "extraCells" };
  });
}
