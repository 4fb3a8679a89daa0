import { TextDecoder } from "@exodus/bytes/encoding-browser.js";
import { detect } from "chardet";

const BLOCK = 32 * 1024;

/** chardet is slow on megabytes, so it is shown the blocks where plain ASCII ends. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const start = Math.trunc(bytes.findIndex((byte) => byte > 0x7f) / BLOCK) * BLOCK;
  return bytes.subarray(start, start + 2 * BLOCK);
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(detect(sampleOf(bytes)) ?? undefined, { fatal: true }).decode(bytes);
}
