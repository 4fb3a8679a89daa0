import type { Library } from "@/database/library";
import { titleMatches } from "@/domain/search";

import { useWordSearch } from "./useLibrary";

/** Filters the folders and notes of `library` by title, and queries the words of all notes. */
export function useLibrarySearch({ folders, notes }: Library, query: string) {
  const wordSearch = useWordSearch(query);
  const isSearching = query.trim() !== "";
  const isMatch = (title: string) => isSearching && titleMatches(title, query);
  return {
    query,
    isSearching,
    wordSearch,
    matches: {
      folders: folders.filter((folder) => isMatch(folder.name)),
      notes: notes.filter((note) => isMatch(note.title)),
      words: wordSearch.data ?? [],
    },
  };
}

export type LibrarySearch = ReturnType<typeof useLibrarySearch>;
