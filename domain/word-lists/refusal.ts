import { LIMITS } from "../limits";

export const LIST_LIMITS = {
  megabytes: 50,
  rows: LIMITS.notesPerAccount * LIMITS.wordsPerNote,
  columns: 100,
} as const;

export type RefusalCode =
  | "tooLarge"
  | "tooManyRows"
  | "tooManyColumns"
  | "empty"
  | "ankiPackage"
  | "document"
  | "picture"
  | "otherSpreadsheet"
  | "unreadable";

/** The whole list cannot be read. Each code has a message that says what to do instead. */
export class ListRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    options?: ErrorOptions
  ) {
    super(`The word list was refused: ${code}`, options);
  }
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > LIST_LIMITS.megabytes * 1024 * 1024) {
    throw new ListRefusal("tooLarge");
  }
}
