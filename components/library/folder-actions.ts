import { t } from "i18next";

import { createFolder, deleteFolder, renameFolder, restoreFolder } from "@/database/folders";
import type { FolderSummary } from "@/database/library";
import { LIMITS } from "@/domain/limits";
import { writeWithUndo } from "@/store/workspace";

import { confirm } from "../sheets/confirm";
import { showMenu } from "../sheets/menu";
import { askForName } from "./ask-for-name";
import { exportItem } from "./export-item";

export function askForNewFolder() {
  return askForName(
    { title: t("library.newFolder"), field: "name", action: t("common.create") },
    createFolder
  );
}

function rename({ id, name }: FolderSummary) {
  return askForName(
    { title: t("library.renameFolder"), field: "name", initial: name, action: t("common.save") },
    (transaction, text) => renameFolder(transaction, id, text)
  );
}

async function confirmAndDeleteFolder(
  { id, name, noteCount }: FolderSummary,
  beforeDelete?: () => void
) {
  const days = LIMITS.daysInRecentlyDeleted;
  const isConfirmed = await confirm({
    title: t("library.deleteQuestion", { name }),
    message:
      noteCount === 0
        ? t("library.deleteEmptyFolderHint", { days })
        : t("library.deleteFolderHint", { count: noteCount, days }),
    action: t("common.delete"),
    destructive: true,
  });
  if (isConfirmed) {
    beforeDelete?.();
    await writeWithUndo(
      t("library.deleted", { name }),
      (transaction) => deleteFolder(transaction, id),
      (transaction) => restoreFolder(transaction, id)
    );
  }
}

export function showFolderMenu(folder: FolderSummary, beforeDelete?: () => void) {
  showMenu(folder.name, [
    { icon: "edit", title: t("library.renameFolder"), onPress: () => rename(folder) },
    folder.wordCount > 0 && exportItem({ folderId: folder.id }),
    {
      icon: "trash",
      tone: "danger",
      title: t("library.deleteFolder"),
      onPress: () => confirmAndDeleteFolder(folder, beforeDelete),
    },
  ]);
}
