import type { DictionaryEntry, Sense } from "./dictionary";
import { pickFields, sameValue } from "./entry";
import { ENTRY_FIELDS, type Word } from "./records";
import { toHiragana } from "./search";

function comparable(text: string | null): string {
  return toHiragana(text ?? "")
    .toLowerCase()
    .replace(/[\s']/g, "");
}

/** The senses that agree with what the word already says, as far as any does. */
function fittingSenses(word: Word, entry: DictionaryEntry): Sense[] {
  let senses = entry.senses;
  for (const field of ["meaning", "reading", "partOfSpeech"] as const) {
    const agreeing = senses.filter((sense) => comparable(sense[field]) === comparable(word[field]));
    if (word[field] !== null && agreeing.length > 0) {
      senses = agreeing;
    }
  }
  return senses;
}

/**
 * Splits an entry into what can be saved now and what is only likely. The AI never corrects a
 * filled field, so where a sentence or a typed meaning could point to any of several senses, only
 * what they all share is certain.
 */
export function weighSenses(
  word: Word,
  entry: DictionaryEntry | null
): { certain: Partial<Sense>; suggestion?: Partial<Sense> } {
  if (!entry) {
    return { certain: {} };
  }
  const [first = entry, ...others] = fittingSenses(word, entry);
  if (others.length === 0 || (word.sentence === null && word.meaning === null)) {
    return { certain: first };
  }
  const shared = [...ENTRY_FIELDS, "baseForm" as const].filter((field) =>
    others.every((sense) => sameValue(sense[field], first[field]))
  );
  return { certain: pickFields(first, shared), suggestion: first };
}

/** What Other meanings offers: each meaning but the word's own, or else each other reading. */
export function otherSenses(word: Word, entry: DictionaryEntry | null): Sense[] {
  const seen = new Set([word.meaning, comparable(word.reading), ""]);
  return (entry?.senses ?? []).filter((sense) => {
    const label = sense.meaning ?? comparable(sense.reading);
    return !seen.has(label) && seen.add(label);
  });
}
