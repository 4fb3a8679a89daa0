import type { Folder, Note } from "@/domain/records";
import { sortByTitle } from "@/domain/titles";

import type { Reader } from "./sql";

interface Counts {
  wordCount: number;
  /** How many of its words have mistakes. */
  mistakeCount: number;
}
export type NoteSummary = Pick<Note, "id" | "folderId" | "title" | "lang"> & Counts;
export type FolderSummary = Pick<Folder, "id" | "name"> & Counts & { noteCount: number };

export interface Library {
  folders: FolderSummary[];
  /** Every live note. One whose folder has not arrived from the server yet is in no folder. */
  notes: NoteSummary[];
}

function summarise(folder: Pick<Folder, "id" | "name">, notes: NoteSummary[]): FolderSummary {
  const inside = notes.filter((note) => note.folderId === folder.id);
  const total = (count: keyof Counts) => inside.reduce((sum, note) => sum + note[count], 0);
  return {
    ...folder,
    noteCount: inside.length,
    wordCount: total("wordCount"),
    mistakeCount: total("mistakeCount"),
  };
}

export async function readLibrary(reader: Reader): Promise<Library> {
  const folders = await reader.query<Pick<Folder, "id" | "name">>(
    "SELECT id, name FROM folders WHERE deletedAt IS NULL ORDER BY createdAt"
  );
  const notes = await reader.query<NoteSummary>(
    `SELECT liveNotes.id, folders.id AS folderId, title, lang,
       coalesce(wordCount, 0) AS wordCount, coalesce(mistakeCount, 0) AS mistakeCount
     FROM liveNotes
     LEFT JOIN folders ON folders.id = liveNotes.folderId
     LEFT JOIN noteCounts ON noteId = liveNotes.id
     ORDER BY liveNotes.createdAt`
  );
  return {
    folders: sortByTitle(folders, (folder) => folder.name).map((folder) =>
      summarise(folder, notes)
    ),
    notes: sortByTitle(notes, (note) => note.title),
  };
}
