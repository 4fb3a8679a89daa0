import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import type { StudyLanguage } from "@/domain/languages";
import type { ScanResult } from "@/domain/scan";
import type { ApiCaller, ErrorBody } from "@/test/helpers/api-caller";

export function samplePagePath(lang: StudyLanguage): string {
  return path.join(__dirname, `../../dev/pages/${lang}.jpg`);
}

export function samplePage(lang: StudyLanguage): Buffer {
  return readFileSync(samplePagePath(lang));
}

/** A form with its parts in the order given. */
export function formOf(parts: Record<string, string | Buffer>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    form.append(name, typeof value === "string" ? value : new Blob([new Uint8Array(value)]));
  }
  return form;
}

export function scan(caller: ApiCaller, image: Buffer, fields: Record<string, string> = {}) {
  const form = formOf({ lang: "auto", scanId: randomUUID(), ...fields, image });
  return caller.post<ScanResult & ErrorBody>("/ocr", form);
}
