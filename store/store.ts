import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";

import { showInterfaceIn } from "@/services/device/languages";

import { activitySlice } from "./activity";
import { browsingSlice } from "./browsing";
import { preferencesChanged, preferencesSlice, savePreferences } from "./preferences";
import { sessionSlice } from "./session";
import { views } from "./views/base";
import { serverViews } from "./views/server";

const reducer = combineSlices(
  activitySlice,
  browsingSlice,
  preferencesSlice,
  sessionSlice,
  views,
  serverViews
);
export type AppState = ReturnType<typeof reducer>;

const listener = createListenerMiddleware<AppState>();
listener.startListening({
  actionCreator: preferencesChanged,
  effect: async (_action, context) => {
    const { preferences } = context.getState();
    showInterfaceIn(preferences.interfaceLanguage);
    await savePreferences(preferences);
  },
});

export const store = configureStore({
  reducer,
  // The development checks would walk all 500 words of an open note on every action.
  middleware: (getDefaultMiddleware) =>
    getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
      .prepend(listener.middleware)
      .concat(views.middleware, serverViews.middleware),
  // By default a loaded view waits a frame before it renders.
  enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
});

export type AppDispatch = typeof store.dispatch;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  AppState,
  unknown,
  UnknownAction
>;
