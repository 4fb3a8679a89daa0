import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Library } from "@/database/library";
import { useAppSelector } from "@/hooks/useStore";

import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { EmptyState } from "../ui/EmptyState";
import { Loading } from "../ui/Loading";
import { askForNewFolder } from "./folder-actions";
import { LibraryRows } from "./LibraryRows";
import { createAndOpenNote, startTypingInNewNote } from "./note-actions";

function NoNotes() {
  const { t } = useTranslation();
  const isFetching = useAppSelector(
    ({ activity: { sync } }) => !sync.hasPulled && sync.state === "syncing"
  );
  if (isFetching) {
    return <Loading message={t("library.fetching")} />;
  }
  return (
    <EmptyState title={t("library.empty")}>
      <Button
        grow
        icon="camera"
        label={t("library.scanPage")}
        onPress={() => router.navigate("/scan")}
      />
      <Button
        grow
        kind="secondary"
        icon="edit"
        label={t("library.addWord")}
        onPress={startTypingInNewNote}
      />
    </EmptyState>
  );
}

export function LibraryContents({ library: { folders, notes } }: { library: Library }) {
  const { t } = useTranslation();
  return (
    <>
      <ButtonRow>
        <Button
          grow
          kind="secondary"
          icon="folder"
          label={t("library.newFolder")}
          onPress={askForNewFolder}
        />
        <Button
          grow
          kind="secondary"
          icon="plus"
          label={t("library.newNote")}
          onPress={createAndOpenNote}
        />
      </ButtonRow>
      <LibraryRows title={t("library.folders")} items={folders} />
      <LibraryRows
        title={t("library.notes")}
        items={notes.filter((note) => note.folderId === null)}
      />
      {notes.length === 0 && <NoNotes />}
    </>
  );
}
