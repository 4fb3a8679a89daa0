import { SECOND } from "./clock";
import type { DictionaryEntry, Sense } from "./dictionary";
import type { EnrichedItem, EnrichmentRequest } from "./enrichment-reply";
import { emptyFields, hasText, pickFields, uneditedFields, writeEntry } from "./entry";
import type { MeaningLanguage } from "./languages";
import { ENTRY_FIELDS, type EntryField, type FieldSource, type Word } from "./records";
import { weighSenses } from "./senses";
import { machineStamp, personStamp } from "./stamps";

const RETRY_DELAYS = [2 * SECOND, 8 * SECOND, 30 * SECOND];

/** Why the AI added nothing to a word. */
export type AiSilence = "notConfigured" | "nothingToAdd" | "unavailable";

/** What this device remembers of a word's way through the queue. It is never synced. */
export interface EnrichmentProgress {
  /** The dictionary's likeliest sense: shown muted, and saved if the AI gives no better one. */
  suggestion?: Partial<Sense>;
  /** Filled fields that the learner asked the AI to write anew. */
  rewrite?: EntryField[];
  failures?: number;
  dueAt?: number;
  silence?: AiSilence;
  /** The learner closed the notice that reported this word as failed. */
  isDismissed?: boolean;
}

/** A waiting word has no progress until the dictionary has been asked. */
export interface TrackedWord extends Word {
  progress: EnrichmentProgress | null;
}

export function isWaiting(word: Pick<Word, "enrichState">): boolean {
  return word.enrichState === "pending" || word.enrichState === "enriching";
}

function wantedFields(word: Word, rewrite: EntryField[] = []): EntryField[] {
  return uneditedFields(word).filter((field) => !hasText(word[field]) || rewrite.includes(field));
}

function fill(word: Word, values: Partial<Sense>, source: FieldSource, rewrite?: EntryField[]) {
  const fields = wantedFields(word, rewrite).filter((field) => hasText(values[field]));
  const filled = writeEntry(word, pickFields(values, fields), source);
  return { ...filled, baseForm: word.baseForm ?? values.baseForm ?? null };
}

function advance(
  word: Word,
  enrichState: Word["enrichState"],
  progress: EnrichmentProgress | null
): TrackedWord {
  return { ...word, enrichState, progress, updatedAt: machineStamp(word.updatedAt) };
}

export function afterLookUp(word: Word, entry: DictionaryEntry | null): TrackedWord {
  const { certain, suggestion } = weighSenses(word, entry);
  const filled = fill(word, certain, "dictionary");
  if (emptyFields(filled).length === 0) {
    return advance(filled, "done", null);
  }
  // A word that another device has looked up gets no new stamp, or two devices could go on
  // outbidding each other's finished entries with unfinished ones.
  const isRepeat =
    word.enrichState === "enriching" && emptyFields(filled).length === emptyFields(word).length;
  return isRepeat
    ? { ...word, progress: { suggestion } }
    : advance(filled, "enriching", { suggestion });
}

export function requestFor(word: TrackedWord, nativeLang: MeaningLanguage): EnrichmentRequest {
  const missing = wantedFields(word, word.progress?.rewrite);
  const known = ENTRY_FIELDS.filter((field) => !missing.includes(field));
  return {
    term: word.term,
    lang: word.lang,
    nativeLang,
    missing,
    sentence: word.sentence ?? undefined,
    known: pickFields(word, known),
  };
}

/** Ends a word's wait without the AI: the dictionary's suggestion is saved in its place. */
export function afterSilence(word: TrackedWord, silence: AiSilence): TrackedWord {
  const { suggestion = {}, rewrite } = word.progress ?? {};
  // A meaning typed in the meantime may be of another sense than the suggested examples.
  const usable = word.meaning === null ? suggestion : { reading: suggestion.reading };
  const filled = fill(word, usable, "dictionary");
  return silence === "unavailable" || filled.meaning === null
    ? advance(filled, "failed", { silence, rewrite })
    : advance(filled, "done", { silence });
}

export function afterAnswer(word: TrackedWord, item: EnrichedItem): TrackedWord {
  const { suggestion, rewrite } = word.progress ?? {};
  const answered = fill(word, item, "ai", rewrite);
  const addsText = wantedFields(word, rewrite).some((field) => hasText(item[field]));
  if (!addsText || answered.meaning === null) {
    return afterSilence({ ...answered, progress: word.progress }, "nothingToAdd");
  }
  // "Saw" is a form of "see" only if the AI, too, took it for a verb.
  const confirmed = suggestion?.partOfSpeech === answered.partOfSpeech ? suggestion : {};
  const filled = fill(answered, pickFields(confirmed, ["baseForm", "reading"]), "dictionary");
  return advance(filled, "done", null);
}

/** Schedules the next try, which changes nothing that is synced, or gives up after the last. */
export function afterFailure(word: TrackedWord, now: number): TrackedWord {
  const failures = word.progress?.failures ?? 0;
  const delay = RETRY_DELAYS[failures];
  return delay === undefined
    ? afterSilence(word, "unavailable")
    : { ...word, progress: { ...word.progress, failures: failures + 1, dueAt: now + delay } };
}

/** Queues a word again at the learner's wish, with the fields to write anew, if any. */
export function requeue(word: Word, rewrite: EntryField[], now: number): TrackedWord {
  const updatedAt = personStamp(now, word.updatedAt);
  return rewrite.length > 0
    ? { ...word, updatedAt, enrichState: "enriching", progress: { rewrite } }
    : { ...word, updatedAt, enrichState: "pending", progress: null };
}

/** What Refill can do for a word: fill its gaps, rewrite machine text, or nothing. */
export function refillKind(word: Word): "fill" | "rewrite" | "none" {
  if (emptyFields(word).length > 0) {
    return "fill";
  }
  return uneditedFields(word).length > 0 ? "rewrite" : "none";
}
