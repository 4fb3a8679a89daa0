import type { Library } from "@/database/library";
import { titleMatches } from "@/domain/search";

import { useWordSearch } from "./useLibrary";

/** Filters the folders and notes of `library` by title, and queries the words of all notes. */
export function useLibrarySearch({ folders, notes }: Library, query: string) {
  const wordSearch = useWordSearch(query);
  return {
    query,
    wordSearch,
    matches: {
      folders: folders.filter((folder) => titleMatches(folder.name, query)),
      notes: notes.filter((note) => titleMatches(note.title, query)),
      words: wordSearch.data ?? [],
    },
  };
}

export type LibrarySearch = ReturnType<typeof useLibrarySearch>;
