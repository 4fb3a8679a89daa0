import { t } from "i18next";

import { readLibrary } from "@/database/library";
import { createNote } from "@/database/notes";
import {
  addWords,
  copyWords,
  idsOf,
  moveWords,
  restoreWords,
  type Place,
  type Placed,
} from "@/database/placement";
import { deleteWords } from "@/database/words";
import { LIMITS } from "@/domain/limits";
import type { Note, Word } from "@/domain/records";
import { sequelTitle } from "@/domain/titles";
import type { WordSummary } from "@/domain/word-summary";
import type { WordDraft } from "@/domain/words";
import { offerUndo, showToast } from "@/services/device/toast";
import { browsingChanged } from "@/store/browsing";
import { store } from "@/store/store";
import { workspace, writeNotebook } from "@/store/workspace";

import { pickNote } from "../library/NotePicker";
import { joinFacts } from "../library/summaries";
import { confirm } from "../sheets/confirm";

/** Offers a new note for the words that a full one had no room for. */
async function placeOverflow<Item>(place: Place<Item>, noteId: string, first: Placed<Item>) {
  const { notes } = await workspace().notebook.read(readLibrary);
  const full = notes.find((note) => note.id === noteId);
  if (!full || notes.length >= LIMITS.notesPerAccount) {
    return null;
  }
  const title = sequelTitle(
    full.title,
    notes.map((note) => note.title)
  );
  const isWanted = await confirm({
    title: t("placing.fullTitle", { name: full.title }),
    message: t("placing.fullHint", {
      count: first.overflow.length,
      fitted: first.placed.length,
      limit: LIMITS.wordsPerNote,
      name: title,
    }),
    action: t("placing.useNewNote"),
  });
  if (!isWanted) {
    return null;
  }
  return writeNotebook(async (transaction) => {
    const sequel = await createNote(transaction, { ...full, title });
    return place(transaction, sequel.id, first.overflow);
  });
}

/** Puts words in a note, and any that do not fit in a new one if the learner agrees. */
async function placeWords<Item>(
  place: Place<Item>,
  noteId: string,
  items: readonly Item[]
): Promise<Placed<Item> | null> {
  const first = await writeNotebook((transaction) => place(transaction, noteId, items));
  if (!first || first.overflow.length === 0) {
    return first;
  }
  const rest = await placeOverflow(place, noteId, first);
  return rest
    ? { ...first, placed: [...first.placed, ...rest.placed], overflow: rest.overflow }
    : first;
}

type Verb = "added" | "moved" | "copied" | "restored";

export function describePlacement(
  verb: Verb,
  { placed, duplicates, overflow }: Placed<unknown>
): string {
  return joinFacts(
    (placed.length > 0 || duplicates.length + overflow.length === 0) &&
      t(`placing.${verb}`, { count: placed.length }),
    duplicates.length > 0 && t("placing.duplicates", { count: duplicates.length }),
    overflow.length > 0 &&
      t("placing.overflow", { count: overflow.length, limit: LIMITS.wordsPerNote })
  );
}

function report(verb: Verb, result: Placed<unknown> | null, undo?: (placed: Word[]) => unknown) {
  if (result && undo && result.placed.length > 0) {
    offerUndo(describePlacement(verb, result), () => undo(result.placed));
  } else if (result) {
    showToast(describePlacement(verb, result));
  }
}

function takeBack(words: Word[]) {
  return writeNotebook((transaction) => deleteWords(transaction, idsOf(words)));
}

/** Adds words, and has the note scroll to them. Resolves with null when the write failed. */
export async function addAndReveal(noteId: string, drafts: WordDraft[]) {
  const result = await placeWords(addWords, noteId, drafts);
  store.dispatch(browsingChanged({ addedId: result?.placed[0]?.id ?? null }));
  return result;
}

/** Adds words and reports in a toast that offers Undo. */
export async function addToNote(noteId: string, drafts: WordDraft[]) {
  const result = await addAndReveal(noteId, drafts);
  report("added", result, takeBack);
  return result;
}

function pickOtherNote(title: string, { id, lang, folderId }: Note) {
  return pickNote(title, { exceptId: id, preset: { lang, folderId } });
}

/** Resolves with false when the learner chose no note. */
export async function copyToAnotherNote(source: Note, words: WordSummary[]): Promise<boolean> {
  const target = await pickOtherNote(t("placing.copyTo"), source);
  if (target) {
    report("copied", await placeWords(copyWords, target.id, words), takeBack);
  }
  return Boolean(target);
}

export async function moveToAnotherNote(source: Note, words: WordSummary[]): Promise<boolean> {
  const target = await pickOtherNote(t("placing.moveTo"), source);
  if (target) {
    report("moved", await placeWords(moveWords, target.id, words), async (moved) =>
      report("moved", await placeWords(moveWords, source.id, moved))
    );
  }
  return Boolean(target);
}

/** A word that the note has again stays deleted, and the learner is offered another note for it. */
export async function restoreToNote(noteId: string, words: Pick<Word, "id">[]): Promise<void> {
  const result = await placeWords(restoreWords, noteId, words);
  if (!result?.duplicates.length) {
    report("restored", result);
    return;
  }
  showToast(describePlacement("restored", result), {
    label: t("placing.chooseNote"),
    onPress: async () => {
      const other = await pickNote(t("deleted.restoreTo"), { exceptId: noteId });
      return other && restoreToNote(other.id, result.duplicates);
    },
  });
}
