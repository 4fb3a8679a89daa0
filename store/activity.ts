import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { INITIAL_WORKER_STATUS, type WorkerStatus } from "@/services/workspace";

interface Activity extends WorkerStatus {
  isOnline: boolean;
}

export const activitySlice = createSlice({
  name: "activity",
  initialState: (): Activity => ({ ...INITIAL_WORKER_STATUS, isOnline: true }),
  reducers: {
    activityChanged: (state, action: PayloadAction<Partial<Activity>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { activityChanged } = activitySlice.actions;
