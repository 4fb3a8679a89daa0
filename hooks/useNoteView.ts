import { useState } from "react";

import type { HideMode, NoteView, WordFilter, WordSort } from "@/domain/note-view";
import { preferencesChanged } from "@/store/preferences";

import { useAppDispatch, useAppSelector } from "./useStore";

/** How a Note screen shows its words. Only the order is remembered once the screen closes. */
export function useNoteView() {
  const dispatch = useAppDispatch();
  const sort = useAppSelector((state) => state.preferences.wordSort);
  const [hide, setHide] = useState<HideMode>("off");
  const [filter, setFilter] = useState<WordFilter>("all");
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);

  return {
    arrangement: { filter, sort, query: query ?? "" } satisfies NoteView,
    hide,
    isSearching: query !== null,
    setHide,
    setFilter,
    setQuery,
    setSort: (wordSort: WordSort) => void dispatch(preferencesChanged({ wordSort })),
    showAll: () => {
      setFilter("all");
      setQuery(null);
    },
  };
}

export type NoteViewControls = ReturnType<typeof useNoteView>;
