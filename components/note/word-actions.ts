import { router } from "expo-router";
import { t } from "i18next";

import { refillWords, retryWords } from "@/database/enrichment-queue";
import { idsOf } from "@/database/placement";
import type { Transaction } from "@/database/sql";
import { changeWords, deleteWords, highlightWords, readLiveWords } from "@/database/words";
import { refillKind } from "@/domain/enrichment";
import type { Word } from "@/domain/records";
import type { WordSummary } from "@/domain/word-summary";
import { revertEntry } from "@/domain/words";
import { offerUndo, showToast } from "@/services/device/toast";
import { browsingChanged } from "@/store/browsing";
import { store } from "@/store/store";
import { workspace, writeNotebook, writeWithUndo } from "@/store/workspace";

import { confirm } from "../sheets/confirm";
import { restoreToNote } from "./placing";

/** `list` is what Previous and Next walk through; an empty one stands for the word's whole note. */
export function openWord(id: string, list: readonly WordSummary[]) {
  store.dispatch(browsingChanged({ wordIds: idsOf(list) }));
  router.navigate(`/word/${id}`);
}

export function toggleHighlight({ id, highlighted }: WordSummary) {
  return writeNotebook((transaction) => highlightWords(transaction, [id], !highlighted));
}

/** Highlights them all, or clears them when all are highlighted already. */
export function toggleHighlights(words: WordSummary[]) {
  const highlighted = !words.every((word) => word.highlighted);
  return writeWithUndo(
    t(highlighted ? "words.highlighted" : "words.unhighlighted", { count: words.length }),
    (transaction) => highlightWords(transaction, idsOf(words), highlighted),
    (transaction, changed) => highlightWords(transaction, idsOf(changed), !highlighted)
  );
}

/** Deletes words of one note. Resolves with whether it did. */
export async function removeWords(words: WordSummary[]): Promise<boolean> {
  const deleted =
    (await writeNotebook((transaction) => deleteWords(transaction, idsOf(words)))) ?? [];
  const [first] = deleted;
  if (first) {
    const message =
      deleted.length === 1
        ? t("library.deleted", { name: first.term })
        : t("words.deleted", { count: deleted.length });
    offerUndo(message, () => restoreToNote(first.noteId, deleted));
  }
  return Boolean(first);
}

export function retryEnrichment(words: WordSummary[]) {
  return writeNotebook((transaction) => retryWords(transaction, idsOf(words)));
}

export function undoRefill(transaction: Transaction, before: Word[]) {
  const earlier = new Map(before.map((word) => [word.id, word]));
  return changeWords(transaction, idsOf(before), (word, now) =>
    revertEntry(word, earlier.get(word.id) ?? word, [], now)
  );
}

/** Fills the words' empty fields or, when none has any, offers to rewrite their machine text. */
export async function requestRefill(summaries: WordSummary[]): Promise<boolean> {
  const words = await workspace().notebook.read((reader) =>
    readLiveWords(reader, idsOf(summaries))
  );
  const kind = words.some((word) => refillKind(word) === "fill") ? "fill" : "rewrite";
  const count = words.filter((word) => refillKind(word) === kind).length;
  if (count === 0) {
    showToast(t("words.allYours"));
    return false;
  }
  const question = {
    title: t("words.rewriteTitle"),
    message: t("words.rewriteHint"),
    action: t("words.rewrite"),
  };
  return (
    (kind === "fill" || (await confirm(question))) &&
    writeWithUndo(
      t("words.refilling", { count }),
      (transaction) => refillWords(transaction, idsOf(words), kind),
      undoRefill
    )
  );
}
