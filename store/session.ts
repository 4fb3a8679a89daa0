import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { User } from "@/domain/records";

export interface Session {
  /** "elsewhere" means that another browser tab has the notebook open. */
  phase: "starting" | "elsewhere" | "failed" | "signedOut" | "signedIn";
  user?: User;
}

export const sessionSlice = createSlice({
  name: "session",
  initialState: (): Session => ({ phase: "starting" }),
  reducers: {
    sessionChanged: (_state, action: PayloadAction<Session>) => action.payload,
  },
});

export const { sessionChanged } = sessionSlice.actions;
