import { LIMITS } from "./limits";
import type { Word } from "./records";
import { identityKey } from "./word-identity";

export type Placeable = Pick<Word, "term" | "lang">;

export interface Placement<Item> {
  placed: Item[];
  /** Already in the note, or earlier in the same list. */
  duplicates: Item[];
  /** New to the note, but past its limit. */
  overflow: Item[];
}

/** Sorts out words bound for a note, whether added, moved, copied or restored. */
export function placeInNote<Item extends Placeable>(
  items: readonly Item[],
  keysInNote: readonly string[]
): Placement<Item> {
  const seen = new Set(keysInNote);
  const room = LIMITS.wordsPerNote - keysInNote.length;
  const placement: Placement<Item> = { placed: [], duplicates: [], overflow: [] };
  for (const item of items) {
    const key = identityKey(item);
    if (seen.has(key)) {
      placement.duplicates.push(item);
    } else {
      seen.add(key);
      placement[placement.placed.length < room ? "placed" : "overflow"].push(item);
    }
  }
  return placement;
}
