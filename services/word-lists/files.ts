import type { DocumentPickerAsset } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { OutgoingFile } from "./export-list";

export async function readPicked(asset: DocumentPickerAsset): Promise<Uint8Array> {
  const copyInCache = new File(asset.uri);
  const bytes = await copyInCache.bytes();
  copyInCache.delete();
  return bytes;
}

/** Opens the share sheet. */
export async function handOver({ name, text, mimeType, UTI }: OutgoingFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next one.
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const file = new File(directory, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI, dialogTitle: name });
}
