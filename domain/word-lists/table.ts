import type { ColumnRole } from "./column-names";
import { LIST_LIMITS, ListRefusal } from "./refusal";

export type SheetCell = string | number | boolean | Date | null;

/** Pasted or decoded text, or the cells of one sheet of a workbook. */
export type ListContent = string | SheetCell[][];

export interface Row {
  /** Where the row starts in the learner's file, counted from 1. */
  line: number;
  cells: string[];
  /** Set when the cells cannot be told apart with certainty. */
  flaw?: "unclosedQuote" | "extraCells";
  /** The cells that a spreadsheet holds as dates, which have lost what was typed in them. */
  dateColumns?: number[];
}

export interface Table {
  /** Every row that holds text. */
  rows: Row[];
  /** Null for a sheet, whose cells need none. */
  separator: string | null;
  /** How many of the first rows are a title or a header. */
  headingRows: number;
  /** The names of the columns, if the list gives any. */
  labels: string[];
  /** The columns that an Anki export sets aside for decks, tags and ids. */
  declaredRoles?: Map<number, ColumnRole>;
}

/** What the learner may say in place of a guess. */
export interface TableChoices {
  separator?: string;
  headingRows?: number;
}

const SAMPLE_SIZE = 200;
// Titles, headers and empty folders do not count as rows, but are only told from words later.
const SPARE_ROWS = 1_000;

export function hasText(cell: string): boolean {
  return /\S/.test(cell);
}

/** Guesses look at the start of a list only, so that they cost the same for any length. */
export function sampleOf<Item>(items: Iterable<Item>): Item[] {
  const sample: Item[] = [];
  for (const item of items) {
    if (sample.push(item) === SAMPLE_SIZE) {
      break;
    }
  }
  return sample;
}

export function mostOf<Item>(items: Item[], test: (item: Item) => boolean): boolean {
  return items.filter(test).length * 2 > items.length;
}

/** Keeps the rows that hold text, and stops early on a list that is far too long or too wide. */
export function collectRows(rows: Iterable<Row>): Row[] {
  const kept: Row[] = [];
  for (const row of rows) {
    if (row.cells.splice(LIST_LIMITS.columns).some(hasText)) {
      throw new ListRefusal("tooManyColumns");
    }
    if (row.cells.some(hasText) && kept.push(row) > LIST_LIMITS.rows + SPARE_ROWS) {
      throw new ListRefusal("tooManyRows");
    }
  }
  return kept;
}
