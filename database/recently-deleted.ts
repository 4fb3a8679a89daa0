import type { StudyLanguage } from "@/domain/languages";
import type { Stamp } from "@/domain/records";

import type { Reader } from "./sql";

export interface DeletedItem {
  kind: "folder" | "note" | "word";
  id: string;
  label: string;
  deletedAt: Stamp;
  /** How many notes went with a folder, or words with a note. */
  count: number;
  /** For a word: its language, and its note unless that is deleted too. */
  lang: StudyLanguage | null;
  noteId: string | null;
  noteTitle: string | null;
}

/** What the learner deleted and sync has not purged yet, latest first. */
export function readRecentlyDeleted(reader: Reader): Promise<DeletedItem[]> {
  return reader.query<DeletedItem>(
    `SELECT 'folder' AS kind, id, name AS label, deletedAt,
       (SELECT count(*) FROM notes WHERE folderId = folders.id AND deletedAt IS NULL) AS count,
       NULL AS lang, NULL AS noteId, NULL AS noteTitle
     FROM folders WHERE deletedAt IS NOT NULL
     UNION ALL
     SELECT 'note', id, title, deletedAt, coalesce(wordCount, 0), NULL, NULL, NULL
     FROM notes LEFT JOIN noteCounts ON noteId = id WHERE deletedAt IS NOT NULL
     UNION ALL
     SELECT 'word', words.id, term, words.deletedAt, 0, words.lang, liveNotes.id, title
     FROM words LEFT JOIN liveNotes ON liveNotes.id = noteId WHERE words.deletedAt IS NOT NULL
     ORDER BY 4 DESC`
  );
}
