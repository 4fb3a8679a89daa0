import { skipToken } from "@reduxjs/toolkit/query";
import { useIsFocused } from "expo-router";

import { useNotePageQuery } from "@/store/views/notebook";

/** A note and its words. While covered it is not read again, so typing in one word stays light. */
export function useNotePage(noteId: string) {
  return useNotePageQuery(useIsFocused() ? noteId : skipToken);
}
