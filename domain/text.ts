import { TEXT_LIMITS, type TextField } from "./limits";
import { NotebookError } from "./notebook-error";

const OTHER_LINE_BREAKS = /\r\n?|[\u0085\u2028\u2029]/g;
// With the u flag, a surrogate range matches lone surrogates only.
const UNPRINTABLE = /[^\P{Cc}\n]|[\ud800-\udfff\u00ad\u200b\ufeff]/gu;

const MULTILINE_FIELDS: readonly TextField[] = ["meaning", "examples", "sentence", "memo"];
const REQUIRED_FIELDS: readonly TextField[] = ["name", "title", "term"];

/** The one cleaner that all stored text passes: NFC, trimmed, nothing unprintable but line breaks. */
export function cleanText(text: string): string {
  return text
    .replace(OTHER_LINE_BREAKS, "\n")
    .replace(/\t/g, " ")
    .replace(UNPRINTABLE, "")
    .normalize("NFC")
    .trim();
}

export function isMultiline(field: TextField): boolean {
  return MULTILINE_FIELDS.includes(field);
}

/** Cleans text for one field. Single-line fields also fold each run of white space into a space. */
export function cleanField(field: TextField, text: string): string {
  const cleaned = cleanText(text);
  return isMultiline(field) ? cleaned : cleaned.replace(/\s+/g, " ");
}

/** Length in code points, so that 𠮟 counts once. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** Shortens machine-written text. What a learner typed is never cut: see `textProblem`. */
export function cutText(text: string, limit: number): string {
  return text.length <= limit ? text : Array.from(text).slice(0, limit).join("").trimEnd();
}

export type TextProblem = { code: "empty" } | { code: "tooLong"; limit: number; length: number };

/** Why `text` cannot be saved in `field`, or null when it can. */
export function textProblem(field: TextField, text: string): TextProblem | null {
  const length = textLength(cleanField(field, text));
  const limit = TEXT_LIMITS[field];
  if (length > limit) {
    return { code: "tooLong", limit, length };
  }
  return length === 0 && REQUIRED_FIELDS.includes(field) ? { code: "empty" } : null;
}

/** The learner's text as it is stored. Text with a problem is refused, never cut. */
export function acceptText(field: TextField, text: string): string {
  if (textProblem(field, text)) {
    throw new NotebookError("invalidText");
  }
  return cleanField(field, text);
}
