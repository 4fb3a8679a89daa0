import type { DocumentPickerAsset } from "expo-document-picker";

import { MINUTE } from "@/domain/clock";

import type { OutgoingFile } from "./export-list";

export async function readPicked(asset: DocumentPickerAsset): Promise<Uint8Array> {
  URL.revokeObjectURL(asset.uri);
  return new Uint8Array((await asset.file?.arrayBuffer()) ?? []);
}

/** Starts a download. */
export async function handOver({ name, text, mimeType }: OutgoingFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
