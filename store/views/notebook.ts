import { readLibrary, type Library } from "@/database/library";
import { readRecentlyDeleted, type DeletedItem } from "@/database/recently-deleted";
import { findWords } from "@/database/search";
import { readNotePage, readNotesWith, readWordIds, readWordPage } from "@/database/words";

import { notebookView, views } from "./base";

/** Long enough for a preloaded view to stay cached until its screen subscribes. */
const PRELOAD_CACHE_SECONDS = 1;

const notebookViews = views.injectEndpoints({
  endpoints: (build) => ({
    library: build.query(notebookView<Library>(readLibrary, () => ["library", "counts"])),
    notePage: build.query({
      ...notebookView(readNotePage, (id) => ["library", `note:${id}`]),
      keepUnusedDataFor: PRELOAD_CACHE_SECONDS,
    }),
    notesWithWord: build.query(notebookView(readNotesWith, () => ["library", "words"])),
    recentlyDeleted: build.query(
      notebookView<DeletedItem[]>(readRecentlyDeleted, () => ["library", "words"])
    ),
    wordIds: build.query(notebookView(readWordIds, (id) => [`note:${id}`])),
    wordPage: build.query(notebookView(readWordPage, () => ["library", "words"])),
    wordSearch: build.query(notebookView(findWords, () => ["library", "words"])),
  }),
});

export const {
  useLibraryQuery,
  useNotePageQuery,
  useNotesWithWordQuery,
  useRecentlyDeletedQuery,
  useWordIdsQuery,
  useWordPageQuery,
  useWordSearchQuery,
} = notebookViews;

/** Returns a thunk that caches the view of `noteId`, so that its screen mounts with data. */
export function preloadNotePage(noteId: string) {
  return notebookViews.endpoints.notePage.initiate(noteId, { subscribe: false });
}
