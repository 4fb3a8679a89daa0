import type { Sense } from "./dictionary";
import {
  EMPTY_ENTRY,
  emptyFields,
  pickFields,
  sameValue,
  uneditedFields,
  withoutMachineText,
  writeEntry,
} from "./entry";
import type { StudyLanguage } from "./languages";
import { LIMITS } from "./limits";
import { NotebookError } from "./notebook-error";
import type { EntryField, FieldSource, LearnerField, Stamp, TestResult, Word } from "./records";
import { newRecord, personStamp, setAt, setByLearner } from "./stamps";
import { acceptText } from "./text";

/** What a learner can set on a word. An empty text clears its field. */
export type WordEdits = Partial<Pick<Word, Exclude<LearnerField, "noteId">>>;

/** A word to add. Its texts count as the learner's own, except those under `scanned`. */
export interface WordDraft extends WordEdits {
  term: string;
  lang: StudyLanguage;
  scanned?: { reading?: string; sentence?: string; source: FieldSource };
}

const OPTIONAL_TEXTS = ["reading", "partOfSpeech", "meaning", "sentence", "memo"] as const;

function acceptEdits(edits: WordEdits): WordEdits {
  const accepted: WordEdits = {};
  if (edits.term !== undefined) {
    accepted.term = acceptText("term", edits.term);
  }
  for (const field of OPTIONAL_TEXTS) {
    if (edits[field] !== undefined) {
      accepted[field] = acceptText(field, edits[field] ?? "") || null;
    }
  }
  if (edits.examples) {
    accepted.examples = edits.examples.map((text) => acceptText("examples", text)).filter(Boolean);
    if (accepted.examples.length > LIMITS.examplesPerWord) {
      throw new NotebookError("invalidText");
    }
  }
  if (edits.highlighted !== undefined) {
    accepted.highlighted = edits.highlighted;
  }
  return accepted;
}

function editAt(word: Word, edits: WordEdits, stamp: Stamp): Word {
  const accepted = acceptEdits(edits);
  const fields = Object.keys(accepted) as (keyof WordEdits)[];
  const changed = fields.filter((field) => !sameValue(accepted[field], word[field]));
  if (changed.length === 0) {
    return word;
  }
  const changes = pickFields(accepted, changed);
  const edited = writeEntry(setAt(word, changes, stamp), changes, "manual");
  if (changes.term !== undefined) {
    return withoutMachineText(edited);
  }
  const isRescued = word.enrichState === "failed" && Boolean(changes.meaning);
  return isRescued ? { ...edited, enrichState: "done" } : edited;
}

/** Returns the same object when the edits change nothing. */
export function editWord(word: Word, edits: WordEdits, now: number): Word {
  return editAt(word, edits, personStamp(now, word.updatedAt));
}

export function createWord(id: string, noteId: string, draft: WordDraft, now: number): Word {
  const { reading = null, sentence = null } = acceptEdits({ ...draft.scanned });
  const blank: Word = {
    ...newRecord(id, now),
    ...EMPTY_ENTRY,
    noteId,
    term: "",
    lang: draft.lang,
    baseForm: null,
    sentence,
    memo: null,
    highlighted: false,
    enrichState: "pending",
    enrichSource: "manual",
    fieldSources: {},
    editedFields: [],
    mistakeCount: 0,
    lastResult: "none",
  };
  const word = editAt(blank, draft, blank.updatedAt);
  return draft.scanned && reading ? writeEntry(word, { reading }, draft.scanned.source) : word;
}

/** A copy keeps the entry and starts its test record afresh. */
export function copyWord(word: Word, id: string, noteId: string, now: number): Word {
  const record = newRecord(id, now);
  const editedAt = Object.fromEntries(
    Object.keys(word.editedAt).map((field) => [field, record.updatedAt])
  );
  return { ...word, ...record, editedAt, noteId, mistakeCount: 0, lastResult: "none" };
}

/** What choosing a sense sets: its reading, where it has no meaning in the learner's language. */
export function chosenField(sense: Sense): "meaning" | "reading" {
  return sense.meaning === null ? "reading" : "meaning";
}

/** Choosing a sense counts as an edit. Unedited fields follow it, and the AI fills any gaps. */
export function chooseSense(word: Word, sense: Sense, now: number): Word {
  const choice = pickFields(sense, [chosenField(sense)]);
  const chosen = writeEntry(setByLearner(word, choice, now), choice, "manual");
  const followed = writeEntry(chosen, pickFields(sense, uneditedFields(chosen)), "dictionary");
  const enrichState = emptyFields(followed).length > 0 ? "pending" : "done";
  return { ...followed, baseForm: sense.baseForm, enrichState };
}

/**
 * Undoes a change to an entry. The fields that the change `edited` go back to how they were
 * `earlier`, and so does all machine text. What the learner has typed elsewhere since stays.
 */
export function revertEntry(word: Word, earlier: Word, edited: EntryField[], now: number): Word {
  if (word.term !== earlier.term) {
    return word;
  }
  const machineFields = uneditedFields(word).filter(
    (field) => !earlier.editedFields.includes(field)
  );
  const reverted = [...edited, ...machineFields].reduce(
    (next, field) =>
      writeEntry(next, pickFields(earlier, [field]), earlier.fieldSources[field] ?? "ai"),
    setByLearner(word, pickFields(earlier, edited), now)
  );
  return { ...reverted, baseForm: earlier.baseForm, enrichState: earlier.enrichState };
}

export function answerWord(word: Word, result: TestResult, now: number): Word {
  return {
    ...word,
    mistakeCount: Math.max(0, word.mistakeCount + (result === "missed" ? 1 : -1)),
    lastResult: result,
    updatedAt: personStamp(now, word.updatedAt),
  };
}
