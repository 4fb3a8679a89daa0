import { ANKI_MARKUP, plainField, readAnkiHeaders, type AnkiHeaders } from "./anki-text";
import { findHeadings } from "./headings";
import { LIST_MARKER } from "./lines";
import { isOwnExport, withoutFormulaGuard } from "./own-columns";
import { LIST_LIMITS, ListRefusal, refuseIfTooLarge } from "./refusal";
import { guessSeparator, QUOTING_SEPARATORS, SEPARATORS } from "./separators";
import { splitQuoted } from "./split-quoted";
import { splitTyped } from "./split-typed";
import { collectRows, mostOf, sampleOf } from "./table";
import type { ListContent, Row, SheetCell, Table, TableChoices } from "./table";
import { breakSingleLine, mendWideRows } from "./unquoted-lists";

const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
// The precision that a spreadsheet shows, which hides the noise in 0.1 + 0.2.
const SPREADSHEET_DIGITS = 15;

function mapCells(rows: Row[], change: (cell: string, column: number) => string): Row[] {
  return rows.map((row) => ({ ...row, cells: row.cells.map(change) }));
}

function hasAnkiMarkup(rows: Row[]): boolean {
  return rows.some((row) => row.cells.some((cell) => ANKI_MARKUP.test(cell)));
}

/** Takes off what a list wears but its words do not: numbering, bullets, bold type and markup. */
function undress(rows: Row[], labels: string[]): Row[] {
  if (isOwnExport(labels)) {
    return mapCells(rows, withoutFormulaGuard);
  }
  const isMarked = mostOf(sampleOf(rows), ({ cells: [first = ""] }) => LIST_MARKER.test(first));
  const isOldAnki = labels.length === 0 && hasAnkiMarkup(rows);
  return mapCells(rows, (cell, column) => {
    const text = isMarked && column === 0 ? cell.replace(LIST_MARKER, "") : cell;
    return isOldAnki
      ? plainField(text, true)
      : withoutFormulaGuard(text).replace(MARKDOWN_BOLD, "$1").replaceAll("\u00a0", " ");
  });
}

function toTable(rows: Row[], separator: string | null, choices: TableChoices): Table {
  const found = findHeadings(rows);
  const headingRows = choices.headingRows ?? found.headingRows;
  const labels = headingRows < found.headingRows ? [] : found.labels;
  const body = rows.slice(headingRows);
  const isAlsoPunctuation = separator === SEPARATORS.comma || separator === SEPARATORS.semicolon;
  const mended = isAlsoPunctuation ? mendWideRows(body, separator, labels.length) : body;
  return {
    rows: rows.slice(0, headingRows).concat(undress(mended, labels)),
    separator,
    headingRows,
    labels,
  };
}

function readAnki(headers: AnkiHeaders, choices: TableChoices): Table {
  const { body, columns, declaredRoles } = headers;
  const separator = choices.separator ?? headers.separator ?? guessSeparator(body);
  const split = separator === headers.separator ? splitQuoted : splitterFor(separator);
  const rows = collectRows(split(body, separator));
  const isHtml = headers.isHtml ?? hasAnkiMarkup(rows);
  return {
    rows: mapCells(rows, (cell, column) =>
      declaredRoles.has(column) ? cell : plainField(cell, isHtml)
    ),
    separator,
    headingRows: choices.headingRows ?? 0,
    labels: collectRows(split(columns, separator))[0]?.cells ?? [],
    declaredRoles,
  };
}

function splitterFor(separator: string) {
  return QUOTING_SEPARATORS.includes(separator) ? splitQuoted : splitTyped;
}

function readText(original: string, choices: TableChoices): Table {
  refuseIfTooLarge(original.length);
  const whole = original.replace(/^\ufeff/, "").replace(/\r\n?|[\u2028\u2029]/g, "\n");
  const ankiHeaders = readAnkiHeaders(whole);
  if (ankiHeaders) {
    return readAnki(ankiHeaders, choices);
  }
  const [hintForExcel = "", hinted] = /^"?sep=(.)"?$/im.exec(whole.split("\n", 1)[0] ?? "") ?? [];
  const text = hinted
    ? whole.slice(hintForExcel.length)
    : breakSingleLine(whole, choices.separator);
  const separator = choices.separator ?? hinted ?? guessSeparator(text);
  return toTable(collectRows(splitterFor(separator)(text, separator)), separator, choices);
}

function cellText(cell: SheetCell): string {
  if (cell instanceof Date) {
    return cell.toJSON()?.slice(0, 10) ?? "";
  }
  return String(
    typeof cell === "number" ? Number(cell.toPrecision(SPREADSHEET_DIGITS)) : (cell ?? "")
  );
}

function* sheetRows(sheet: SheetCell[][]): Generator<Row> {
  for (const [index, cells] of sheet.entries()) {
    const dateColumns = cells.flatMap((cell, column) => (cell instanceof Date ? [column] : []));
    yield { line: index + 1, cells: cells.map(cellText), dateColumns };
  }
}

function readSheet(sheet: SheetCell[][], choices: TableChoices): Table {
  // Lines that were pasted into a sheet, separators and all, fill its first column only.
  const holdsLines = sheet.every(
    ([first = null, ...rest]) =>
      rest.length === 0 && !(first instanceof Date) && !cellText(first).includes("\n")
  );
  return holdsLines
    ? readText(sheet.map(([first = null]) => cellText(first)).join("\n"), choices)
    : toTable(collectRows(sheetRows(sheet)), null, choices);
}

/** Splits a list into rows and cells, guessing whatever the learner has not chosen. */
export function readTable(content: ListContent, choices: TableChoices = {}): Table {
  const table =
    typeof content === "string" ? readText(content, choices) : readSheet(content, choices);
  if (table.rows.length === 0) {
    throw new ListRefusal("empty");
  }
  // A full notebook's export also has a row for each empty folder.
  if (table.rows.length - table.headingRows > LIST_LIMITS.rows && !isOwnExport(table.labels)) {
    throw new ListRefusal("tooManyRows");
  }
  return table;
}
