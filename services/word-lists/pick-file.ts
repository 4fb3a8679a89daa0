import { getDocumentAsync } from "expo-document-picker";

import { readPicked } from "./files";
import type { PickedFile } from "./open-file";

/** Any file can be picked, so that one of the wrong kind gets advice and is not just greyed out. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  return asset ? { name: asset.name, size: asset.size, read: () => readPicked(asset) } : null;
}
