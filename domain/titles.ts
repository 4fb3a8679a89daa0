import { TEXT_LIMITS } from "./limits";
import { cutText } from "./text";

/** Alphabetical, with "Chapter 2" before "Chapter 10". */
export function sortByTitle<Item>(items: Item[], titleOf: (item: Item) => string): Item[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...items].sort((first, second) => collator.compare(titleOf(first), titleOf(second)));
}

/** The title of a note that continues a full one: "Verbs (2)", or the next number that is free. */
export function sequelTitle(title: string, taken: readonly string[]): string {
  const stem = title.replace(/ \(\d+\)$/, "");
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const candidate = cutText(stem, TEXT_LIMITS.title - suffix.length) + suffix;
    if (!taken.includes(candidate)) {
      return candidate;
    }
  }
}
