import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/**
 * The ids of the list that a word was opened from. Previous and Next follow it as it was then, so
 * an edit that would re-sort or filter out the word does not lose the learner's place.
 */
export const browsingSlice = createSlice({
  name: "browsing",
  initialState: (): string[] => [],
  reducers: {
    listBrowsed: (_state, action: PayloadAction<string[]>) => action.payload,
  },
});

export const { listBrowsed } = browsingSlice.actions;
