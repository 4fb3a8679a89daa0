import { languageNamed, roleNamed } from "./column-names";
import { hasText, mostOf, sampleOf, type Row, type Table } from "./table";

const ROWS_ABOVE_HEADER = 10;
const TITLE_WORDS = /\s\d|vocab|\s(?:list|words)|単語|词汇|生词|단어/i;
const NUMBERED_TITLE =
  /^(?:(?:unit|lesson|chapter|week|day|unidad|lección|capítulo|tema)\s*\d|第.{1,3}[课課章]|\d+과)/i;

/** "palabra, word" and "español, Spanish" name one thing twice: they are a word and its meaning. */
function namesAmong(cells: string[]): number {
  const names = cells.map((cell) => roleNamed(cell)?.role ?? languageNamed(cell));
  const namesWords = cells.some(
    (cell, column) => names[column] === "term" || names[column] === "meaning" || languageNamed(cell)
  );
  // Columns may be "Example 1" and "Example 2", but "word 1" is a word.
  const isNumberedWord = cells.some((cell, column) => names[column] === "term" && /\d/.test(cell));
  return namesWords && !isNumberedWord ? new Set(names.filter(Boolean)).size : 0;
}

export function isHeader(cells: string[]): boolean {
  return namesAmong(cells) >= 2;
}

function filledCells(row: Row): number {
  return row.cells.filter(hasText).length;
}

function followsEmptyLine(rows: Row[], index: number): boolean {
  const [previous, row] = [rows[index - 1], rows[index]];
  return previous !== undefined && row !== undefined && row.line > previous.line + 1;
}

function headsTheList(row: Row, index: number, rows: Row[]): boolean {
  const standsApart = index === 0 || followsEmptyLine(rows, index);
  if (rows.every((other) => filledCells(other) === 1)) {
    return standsApart && index < 2 && isNameOfWords(row.cells.join(""));
  }
  const [first = "", ...others] = row.cells;
  // "Word; Übersetzung" is a header, although its second name is not a known one.
  if (index === 0 && /^[A-Z]/.test(first) && isNameOfWords(first) && !others.some(roleNamed)) {
    return others.some(hasText) && !isHeader(rows[1]?.cells ?? []);
  }
  const onlyTitlesAbove = rows.slice(0, index).every((above) => filledCells(above) === 1);
  return namesAmong(row.cells) >= (standsApart || onlyTitlesAbove ? 2 : 3);
}

/** Alone on its line, "question" or "front" is far more often a word than a header. */
function isNameOfWords(cell: string): boolean {
  const isOrdinaryWord = /^(front|question|phrase|expression|character)|\d/i.test(cell.trim());
  return roleNamed(cell)?.role === "term" && !isOrdinaryWord;
}

function startsWithTitle([first, ...rest]: Row[]): boolean {
  if (!first || rest.length === 0) {
    return false;
  }
  const standsApart = followsEmptyLine([first, ...rest], 1) && !followsEmptyLine(rest, 1);
  if (NUMBERED_TITLE.test(first.cells.join("").trim())) {
    return standsApart || filledCells(first) === 1;
  }
  // A word that has no meaning yet is told from a title by its small letter.
  const looksLikeTitle = filledCells(first) === 1 && !/^\s*\p{Ll}/u.test(first.cells.join(""));
  const hasMeaning = (row: Row) => filledCells(row) > 1;
  return (
    looksLikeTitle &&
    (standsApart
      ? mostOf(rest, hasMeaning)
      : TITLE_WORDS.test(first.cells.join("")) && rest.every(hasMeaning))
  );
}

/** Finds the title and the header above a list's words. */
export function findHeadings(rows: Row[]): Pick<Table, "headingRows" | "labels"> {
  const sample = sampleOf(rows);
  const header = sample
    .slice(0, ROWS_ABOVE_HEADER + 1)
    .find((row, index) => headsTheList(row, index, sample));
  return header
    ? { headingRows: sample.indexOf(header) + 1, labels: header.cells.map((cell) => cell.trim()) }
    : { headingRows: startsWithTitle(sample) ? 1 : 0, labels: [] };
}
