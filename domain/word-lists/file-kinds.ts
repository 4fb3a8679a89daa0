import { ListRefusal, type RefusalCode } from "./refusal";

const OTHER_KINDS: { code: RefusalCode; extension: RegExp; opening?: string[] }[] = [
  { code: "ankiPackage", extension: /\.(?:apkg|colpkg|anki2\d?)$/i },
  {
    code: "document",
    extension: /\.(?:pdf|docx?|odt|rtf|pages|pptx?|epub|hwpx?|html?|xml|json)$/i,
    opening: ["%PDF-", "{\\rtf", "<!DOCTYPE", "<!doctype", "<html", "<?xml"],
  },
  {
    code: "picture",
    extension: /\.(?:jpe?g|png|gif|webp|hei[cf])$/i,
    opening: ["\xff\xd8\xff", "\x89PNG"],
  },
  {
    code: "otherSpreadsheet",
    extension: /\.(?:xlsb?|ods|numbers)$/i,
    // The old Excel format, which also wraps a workbook that has a password.
    opening: ["\xd0\xcf\x11\xe0"],
  },
];

function opensWith(bytes: Uint8Array, opening: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, opening.length)) === opening;
}

/** Goes by the name before the file is read, and by its first bytes too once it is. */
export function refuseOtherKinds(name: string, bytes: Uint8Array = new Uint8Array()): void {
  const kind = OTHER_KINDS.find(
    ({ extension, opening = [] }) =>
      extension.test(name) || opening.some((start) => opensWith(bytes, start))
  );
  if (kind) {
    throw new ListRefusal(kind.code);
  }
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return opensWith(bytes, "PK\x03\x04");
}
