import { skipToken } from "@reduxjs/toolkit/query";
import { useIsFocused } from "expo-router";

import { useLibraryQuery, useWordSearchQuery } from "@/store/views/notebook";

// A covered screen keeps what it last read and reads again on return, so edits do not pay for it.

export function useLibrary() {
  return useLibraryQuery(useIsFocused() ? undefined : skipToken);
}

export function useWordSearch(query: string) {
  return useWordSearchQuery(useIsFocused() ? query : skipToken);
}
