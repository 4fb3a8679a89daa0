import { readLibrary, type Library } from "@/database/library";
import { readRecentlyDeleted, type DeletedItem } from "@/database/recently-deleted";
import { findWords } from "@/database/search";
import { readNotePage, readNotesWith, readWordIds, readWordPage } from "@/database/words";

import { notebookView, views } from "./base";

export const {
  useLibraryQuery,
  useNotePageQuery,
  useNotesWithWordQuery,
  useRecentlyDeletedQuery,
  useWordIdsQuery,
  useWordPageQuery,
  useWordSearchQuery,
} = views.injectEndpoints({
  endpoints: (build) => ({
    library: build.query(notebookView<Library>(readLibrary, () => ["library", "counts"])),
    notePage: build.query(notebookView(readNotePage, (id) => ["library", `note:${id}`])),
    notesWithWord: build.query(notebookView(readNotesWith, () => ["library", "words"])),
    recentlyDeleted: build.query(
      notebookView<DeletedItem[]>(readRecentlyDeleted, () => ["library", "words"])
    ),
    wordIds: build.query(notebookView(readWordIds, (id) => [`note:${id}`])),
    wordPage: build.query(notebookView(readWordPage, () => ["library", "words"])),
    wordSearch: build.query(notebookView(findWords, () => ["library", "words"])),
  }),
});
