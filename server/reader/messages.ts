import type { StudyLanguage } from "@/domain/languages";
import type { ScanLanguage } from "@/domain/scan";

/** What the server sends its reader process. */
export interface PageRequest {
  image: Buffer;
  lang: ScanLanguage;
}

/** What the reader process answers. */
export interface PageText {
  lang: StudyLanguage;
  /** In reading order, with a line break where a line wraps and two between paragraphs. */
  text: string;
  hardToRead: boolean;
}
