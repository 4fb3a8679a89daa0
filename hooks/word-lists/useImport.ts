import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";

import { importList, undoImport, type ImportReceipt } from "@/database/word-lists";
import { offerUndo, showToast } from "@/services/device/toast";
import type { ListPreview } from "@/services/word-lists/preview";
import { writeNotebook } from "@/store/workspace";

import { useTask } from "../useTask";

/** The nearest screen that shows all that was imported. */
function screenFor({ notes: [first, ...others] }: ImportReceipt): Href {
  if (first && others.length === 0) {
    return `/note/${first.id}`;
  }
  const sharesFolder = first?.folderId && others.every((note) => note.folderId === first.folderId);
  return sharesFolder ? `/folder/${first.folderId}` : "/";
}

/** Saves a previewed list, shows where it went and offers to take it back. */
export function useImport() {
  const { t } = useTranslation();

  async function undo(receipt: ImportReceipt) {
    if ((await writeNotebook((transaction) => undoImport(transaction, receipt))) === null) {
      return;
    }
    if (receipt.notes.some((note) => note.isNew)) {
      router.dismissTo("/");
    }
    showToast(t("wordLists.preview.undone"));
  }

  return useTask(async ({ entries, destination }: ListPreview) => {
    const receipt = await writeNotebook((transaction) =>
      importList(transaction, entries, destination)
    );
    if (receipt) {
      router.dismissTo(screenFor(receipt));
      offerUndo(t("wordLists.preview.added", { count: receipt.wordCount }), () => undo(receipt));
    }
  });
}
