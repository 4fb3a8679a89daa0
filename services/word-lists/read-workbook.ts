import { unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";

import { refuseIfTooLarge } from "@/domain/word-lists/refusal";
import type { SheetCell } from "@/domain/word-lists/table";

/** The sheets of an xlsx file that have cells. */
export async function readWorkbook(bytes: Uint8Array) {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isNeeded = /\.(?:xml|rels)$/.test(name);
      unpackedBytes += isNeeded ? originalSize : 0;
      refuseIfTooLarge(unpackedBytes);
      return isNeeded;
    },
  });
  // The reader inflates a large part in a Web Worker, which phones lack. A stored part needs none.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({ name: sheet, content: data as SheetCell[][] }));
}
