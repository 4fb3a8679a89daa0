import Papa from "papaparse";

import { linesOf, type Line } from "./lines";
import { withoutQuotedText } from "./separators";
import type { Row } from "./table";

// A spreadsheet's width. It bounds the work on a line that is nothing but separators.
const MOST_CELLS = 16_384;

function leavesQuoteOpen(text: string): boolean {
  return withoutQuotedText(text).includes('"');
}

/** The cells of one well-formed record, or null. */
function parseRecord(record: string, separator: string): string[] | null {
  const [, ...later] = withoutQuotedText(record).split(separator, MOST_CELLS);
  const padding = later.length > 0 && later.every((cell) => cell.startsWith(" ")) ? " " : "";
  const { data, errors } = Papa.parse<string[]>(record, {
    delimiter: separator + padding,
    newline: "\n",
  });
  const [cells] = data;
  return cells && data.length === 1 && errors.length === 0
    ? cells.map((cell, column) => (column > 0 ? padding + cell : cell))
    : null;
}

/** From a line that leaves a quote open to the end of the line that closes it. */
function recordFrom(whole: string, first: Line): string {
  let end = first.offset + first.text.length;
  for (let quote = whole.indexOf('"', end); quote >= 0; quote = whole.indexOf('"', end)) {
    const lineBreak = whole.indexOf("\n", quote);
    end = lineBreak < 0 ? whole.length : lineBreak;
    if (leavesQuoteOpen(whole.slice(quote, end))) {
      return whole.slice(first.offset, end);
    }
  }
  return first.text;
}

/**
 * Splits CSV and its kin. The parser is given one record at a time: given the whole text, it would
 * let one stray quotation mark swallow all the rows after it.
 */
export function* splitQuoted(whole: string, separator: string): Generator<Row> {
  let readUpTo = 0;
  for (const current of linesOf(whole)) {
    const { line, text, offset } = current;
    if (offset < readUpTo) {
      continue;
    }
    const parsed = text.includes('"') ? parseRecord(text, separator) : null;
    if (parsed || !leavesQuoteOpen(text)) {
      // Quizlet quotes nothing, so the marks in `"Hi," she said` belong to the text.
      yield { line, cells: parsed ?? text.split(separator, MOST_CELLS) };
      continue;
    }
    const record = recordFrom(whole, current);
    const cells = parseRecord(record, separator);
    readUpTo = cells ? offset + record.length : readUpTo;
    yield cells
      ? { line, cells }
      : { line, cells: text.split(separator, MOST_CELLS), flaw: "unclosedQuote" };
  }
}
