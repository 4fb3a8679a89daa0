import { isZipArchive, refuseOtherKinds } from "@/domain/word-lists/file-kinds";
import { ListRefusal, refuseIfTooLarge } from "@/domain/word-lists/refusal";
import type { ListContent } from "@/domain/word-lists/table";

export interface PickedFile {
  name: string;
  size: number | undefined;
  read: () => Promise<Uint8Array>;
}

/** A text file or a paste is one list. A workbook has one for each sheet. */
export interface NamedList {
  name: string;
  content: ListContent;
}

async function listsIn(bytes: Uint8Array, name: string): Promise<NamedList[]> {
  if (isZipArchive(bytes)) {
    const { readWorkbook } = await import("./read-workbook");
    const sheets = await readWorkbook(bytes);
    return sheets.length === 1 ? sheets.map(({ content }) => ({ name, content })) : sheets;
  }
  const { decodeText } = await import("./decode-text");
  return [{ name, content: decodeText(bytes) }];
}

/** Rejects with a `ListRefusal`. The decoder and the workbook reader load only for their kind. */
export async function openFile(file: PickedFile): Promise<NamedList[]> {
  refuseOtherKinds(file.name);
  refuseIfTooLarge(file.size ?? 0);
  try {
    const bytes = await file.read();
    refuseOtherKinds(file.name, bytes);
    refuseIfTooLarge(bytes.length);
    return await listsIn(bytes, file.name.replace(/(?<=\S)\.\w+$/, ""));
  } catch (cause) {
    throw cause instanceof ListRefusal ? cause : new ListRefusal("unreadable", { cause });
  }
}
