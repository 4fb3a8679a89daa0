import { AppState } from "react-native";

import { showInterfaceIn } from "@/services/device/languages";
import { watchNetwork } from "@/services/device/network";
import { becomeOnlyWindow } from "@/services/device/single-window";

import { openAccount } from "./account";
import { activityChanged } from "./activity";
import { loadPreferences, preferencesChanged } from "./preferences";
import { sessionChanged } from "./session";
import type { AppDispatch } from "./store";
import { wakeWorkers } from "./workspace";

function watchDevice(dispatch: AppDispatch) {
  watchNetwork((isOnline) => {
    dispatch(activityChanged({ isOnline }));
    void wakeWorkers();
  });
  // Leaving counts too: it sends the last changes before the system suspends the app.
  AppState.addEventListener("change", () => void wakeWorkers());
}

/** Runs once, and takes the session from "starting" to one of its other phases. */
export async function startApp(dispatch: AppDispatch): Promise<void> {
  showInterfaceIn(null);
  watchDevice(dispatch);
  try {
    await becomeOnlyWindow(() => dispatch(sessionChanged({ phase: "elsewhere" })));
    const preferences = await loadPreferences();
    dispatch(preferencesChanged(preferences));
    if (preferences.accountId) {
      await dispatch(openAccount(preferences.accountId));
    } else {
      dispatch(sessionChanged({ phase: "signedOut" }));
    }
  } catch (error) {
    console.error(error);
    dispatch(sessionChanged({ phase: "failed" }));
  }
}
