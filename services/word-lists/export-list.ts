import type { Notebook } from "@/database/notebook";
import { readExport } from "@/database/word-lists";
import type { ExportScope } from "@/domain/word-lists/outline";
import type { ExportFormat } from "@/domain/word-lists/write";

export interface OutgoingFile {
  name: string;
  text: string;
  mimeType: string;
  /** What iOS calls the kind of file. */
  UTI: string;
}

const KINDS = {
  csv: { extension: "csv", mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  anki: { extension: "txt", mimeType: "text/plain", UTI: "public.plain-text" },
};

function fileStem(name: string | null): string {
  return name?.replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, " ").trim() || "Gleanleaf";
}

export async function exportList(
  notebook: Notebook,
  scope: ExportScope,
  format: ExportFormat
): Promise<OutgoingFile> {
  const { writeList } = await import("./formats");
  const list = await notebook.read((reader) => readExport(reader, scope));
  const { extension, ...kind } = KINDS[format];
  return { ...kind, name: `${fileStem(list.name)}.${extension}`, text: writeList(list, format) };
}
