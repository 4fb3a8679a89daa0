import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Browsing {
  /**
   * The list that a word was opened from. Previous and Next follow it as it was then, so an edit
   * that would re-sort or filter out the word does not lose the learner's place.
   */
  wordIds: string[];
  /** The first of the words added last, until its note has scrolled to it. */
  addedId: string | null;
}

export const browsingSlice = createSlice({
  name: "browsing",
  initialState: (): Browsing => ({ wordIds: [], addedId: null }),
  reducers: {
    browsingChanged: (state, action: PayloadAction<Partial<Browsing>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { browsingChanged } = browsingSlice.actions;
