import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { showFolderMenu } from "@/components/library/folder-actions";
import { LibraryList } from "@/components/library/LibraryList";
import { createAndOpenNote } from "@/components/library/note-actions";
import { describe } from "@/components/library/summaries";
import { Missing } from "@/components/navigation/Missing";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { goBack, Screen } from "@/components/ui/Screen";
import { Tray } from "@/components/ui/Tray";
import { useLibrary } from "@/hooks/useLibrary";

export default function FolderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useLibrary();
  const folder = view.data?.folders.find((candidate) => candidate.id === id);
  const notes = view.data?.notes.filter((note) => note.folderId === id) ?? [];

  if (!folder) {
    return <Missing title={t("missing.folder")} view={view} />;
  }
  const emptyState = (
    <EmptyState
      icon="folder"
      title={t("library.emptyFolder")}
      message={t("library.emptyFolderHint")}
    />
  );
  return (
    <Screen
      title={folder.name}
      subtitle={describe(t, folder)}
      actions={
        <IconButton
          icon="more"
          label={t("library.folderOptions")}
          onPress={() => showFolderMenu(folder, goBack)}
        />
      }
    >
      <LibraryList items={{ notes }} footer={notes.length === 0 ? emptyState : undefined} />
      <Tray>
        <Button
          grow
          icon="plus"
          label={t("library.newNote")}
          onPress={() => createAndOpenNote(id)}
        />
      </Tray>
    </Screen>
  );
}
