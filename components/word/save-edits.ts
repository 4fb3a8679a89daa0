import { updateWord } from "@/database/words";
import type { WordEdits } from "@/domain/words";
import { explainRefusal, workspace } from "@/store/workspace";

/** Resolves with what to show beside the field if the edits were refused, or else with null. */
export function saveEdits(wordId: string, edits: WordEdits): Promise<string | null> {
  return workspace()
    .notebook.write((transaction) => updateWord(transaction, wordId, edits))
    .then(() => null, explainRefusal);
}
