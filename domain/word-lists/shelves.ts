import type { StudyLanguage } from "../languages";
import { LIMITS } from "../limits";
import { withDistinctNames, type Outline } from "./outline";
import type { ListedWord } from "./own-columns";

export type NewWord = ListedWord & { lang: StudyLanguage };

/** A folder or note without an id is one that the import will make. */
export interface PlannedFolder {
  id: string | null;
  name: string;
}

export interface PlannedNote {
  id: string | null;
  folder: PlannedFolder | null;
  title: string;
  lang: StudyLanguage;
  /** How many words it could take before the import. */
  room: number;
  words: NewWord[];
}

export type NoteName = Pick<PlannedNote, "title" | "lang"> & { folderName: string | null };

/** The notebook's folders and notes by name, with those that an import adds along the way. */
export function createShelves(outline: Outline) {
  const named = withDistinctNames(outline);
  const keyOf = ({ folderName, title, lang }: NoteName) => `${folderName ?? ""}\n${title}\n${lang}`;
  const folders = new Map<string, PlannedFolder>(
    named.folders.map(({ id, name }) => [name, { id, name }])
  );
  const foldersById = new Map([...folders.values()].map((folder) => [folder.id, folder]));
  const notes = new Map<string, PlannedNote>();
  for (const { id, folderId, title, lang, wordCount } of named.notes) {
    const folder = foldersById.get(folderId) ?? null;
    const room = Math.max(0, LIMITS.wordsPerNote - wordCount);
    const note = { id, folder, title, lang, room, words: [] };
    notes.set(keyOf({ folderName: folder?.name ?? null, title, lang }), note);
  }

  function takeFolder(name: string): PlannedFolder {
    const folder = folders.get(name) ?? { id: null, name };
    folders.set(name, folder);
    return folder;
  }

  return {
    keyOf,
    takeFolder,
    folders: () => [...folders.values()],
    notes: () => [...notes.values()],
    findNote: (name: NoteName) => notes.get(keyOf(name)),
    takeNote(name: NoteName): PlannedNote {
      const { folderName, title, lang } = name;
      const folder = folderName === null ? null : takeFolder(folderName);
      const fresh = { id: null, folder, title, lang, room: LIMITS.wordsPerNote, words: [] };
      const note = notes.get(keyOf(name)) ?? fresh;
      notes.set(keyOf(name), note);
      return note;
    },
  };
}

export type Shelves = ReturnType<typeof createShelves>;
