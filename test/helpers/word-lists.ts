import writeXlsxFile from "write-excel-file/universal";

import { guessColumns, type LanguageHints } from "@/domain/word-lists/columns";
import { readEntries } from "@/domain/word-lists/entries";
import { readTable } from "@/domain/word-lists/read-table";
import type { ListContent, SheetCell, TableChoices } from "@/domain/word-lists/table";

type Choices = Partial<LanguageHints> & TableChoices;

/** Reads a list as the import screen does before the learner changes anything. */
export function readList(content: ListContent, choices: Choices = {}) {
  const table = readTable(content, choices);
  const columns = guessColumns(table, { nativeLang: "en", ...choices });
  const roles = columns.map(({ role }) => role);
  const { entries, skipped } = readEntries(table, roles);
  // Without their empty fields, words are short to write out in a test.
  const words = entries.map(({ word }) =>
    Object.fromEntries(Object.entries(word ?? {}).filter(([, value]) => [value].flat()[0]))
  );
  const reasons = skipped.map(({ line, reason }) => [line, reason.code]);
  return { table, columns, entries, skipped, words, reasons };
}

export async function workbookOf(sheets: Record<string, SheetCell[][]>): Promise<Buffer> {
  const named = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: "d-mmm",
  }));
  const workbook = await writeXlsxFile(named).toBlob();
  return Buffer.from(await workbook.arrayBuffer());
}
