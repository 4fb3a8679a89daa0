import { router } from "expo-router";
import { t } from "i18next";

import { readLibrary } from "@/database/library";
import { deleteNote, moveNote, renameNote, restoreNote } from "@/database/notes";
import type { Note } from "@/domain/records";
import { store } from "@/store/store";
import { preloadNotePage } from "@/store/views/notebook";
import { workspace, writeWithUndo } from "@/store/workspace";

import { choose, type Choice, type MenuItem } from "../sheets/menu";
import { askForName } from "./ask-for-name";
import { exportItem } from "./export-item";
import { askForNewFolder } from "./folder-actions";
import { askForNewNote } from "./NewNoteSheet";

type ListedNote = Pick<Note, "id" | "title" | "folderId">;

export async function openNote(id: string) {
  await store.dispatch(preloadNotePage(id));
  router.navigate(`/note/${id}`);
}

export async function createAndOpenNote(folderId: string | null = null) {
  const note = await askForNewNote({ folderId });
  if (note) {
    await openNote(note.id);
  }
}

/** Makes a first note for a learner who wants to type a word, and opens it ready for typing. */
export async function startTypingInNewNote() {
  const note = await askForNewNote({ title: t("library.firstNoteTitle") });
  if (note) {
    router.navigate(`/note/${note.id}?adding=1`);
  }
}

function rename({ id, title }: ListedNote) {
  return askForName(
    { title: t("library.renameNote"), field: "title", initial: title, action: t("common.save") },
    (transaction, text) => renameNote(transaction, id, text)
  );
}

async function move({ id, folderId }: ListedNote) {
  const { folders } = await workspace().notebook.read(readLibrary);
  const places = [{ id: null, name: t("tabs.library") }, ...folders];
  const choices: Choice<(typeof places)[number] | "new">[] = [
    ...places.map((place) => ({
      value: place,
      title: place.id === null ? t("library.noFolder") : place.name,
      icon: place.id === null ? ("note" as const) : ("folder" as const),
    })),
    { value: "new", title: t("library.newFolder"), icon: "plus", tone: "accent" },
  ];
  const answer = await choose(
    t("library.moveNote"),
    choices,
    places.find((place) => place.id === folderId)
  );
  const target = answer === "new" ? await askForNewFolder() : answer;
  if (target && target.id !== folderId) {
    await writeWithUndo(
      t("library.movedTo", { name: target.name }),
      (transaction) => moveNote(transaction, id, target.id),
      (transaction) => moveNote(transaction, id, folderId)
    );
  }
}

function remove({ id, title }: ListedNote) {
  return writeWithUndo(
    t("library.deleted", { name: title }),
    (transaction) => deleteNote(transaction, id),
    (transaction) => restoreNote(transaction, id)
  );
}

export function noteMenuItems(
  note: ListedNote,
  wordCount: number,
  beforeDelete?: () => void
): (MenuItem | false)[] {
  return [
    { icon: "edit", title: t("library.renameNote"), onPress: () => rename(note) },
    { icon: "folder", title: t("library.moveNote"), onPress: () => move(note) },
    wordCount > 0 && exportItem({ noteId: note.id }),
    {
      icon: "trash",
      tone: "danger",
      title: t("library.deleteNote"),
      onPress: () => {
        beforeDelete?.();
        return remove(note);
      },
    },
  ];
}
