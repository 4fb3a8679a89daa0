import type { StudyLanguage } from "./languages";

export type ScanLanguage = StudyLanguage | "auto";

export interface ScanToken {
  text: string;
  reading?: string;
  sentence?: string;
}

/** The answer of `POST /ocr`. */
export interface ScanResult {
  lang: StudyLanguage;
  /** Distinct, in page order, stop-words included. */
  tokens: ScanToken[];
  /** Who read the page: an AI model, or the server's own print reader. */
  reader: "ai" | "print";
  /** The print reader was unsure, so words may be missing or misread. */
  hardToRead: boolean;
}
