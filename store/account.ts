import { readUser, saveServerUser, storedToken } from "@/database/account";
import type { SignedIn } from "@/domain/account";
import { systemClock } from "@/domain/clock";
import { createApi } from "@/services/api";
import { deleteNotebookFile, openNotebookFile } from "@/services/device/notebook-file";
import { SERVER_ADDRESS } from "@/services/device/server-address";
import { hideToast } from "@/services/device/toast";
import { deletePhotoStore, openPhotoStore } from "@/services/scan/photo-store";
import { createWorkspace, INITIAL_WORKER_STATUS } from "@/services/workspace";

import { activityChanged } from "./activity";
import { preferencesChanged } from "./preferences";
import { sessionChanged } from "./session";
import type { AppThunk } from "./store";
import { tagsFor, views } from "./views/base";
import { setWorkspace, workspace } from "./workspace";

/** Opens an account's notebook and starts its workers, with a new session or the stored one. */
export function openAccount(accountId: string, newSession?: SignedIn): AppThunk {
  return async (dispatch, getState) => {
    const notebook = await openNotebookFile(accountId);
    if (newSession) {
      await notebook.write(async (transaction) => {
        await storedToken.write(transaction, newSession.token);
        await saveServerUser(transaction, newSession.user);
      });
    }
    const token = await notebook.read(storedToken.read);
    if (token === null) {
      await notebook.close();
      dispatch(preferencesChanged({ accountId: null }));
      dispatch(sessionChanged({ phase: "signedOut" }));
      return;
    }

    const opened = createWorkspace(
      {
        notebook,
        api: createApi({ baseUrl: SERVER_ADDRESS, token }),
        photos: openPhotoStore(accountId),
        clock: systemClock,
        isOnline: () => getState().activity.isOnline,
      },
      (status) => dispatch(activityChanged(status))
    );
    async function showUser() {
      const user = await notebook.read(readUser);
      if (getState().preferences.accountId === accountId) {
        dispatch(sessionChanged({ phase: "signedIn", user }));
      }
    }
    notebook.subscribe((topics) => {
      dispatch(views.util.invalidateTags(tagsFor(topics)));
      if (topics.includes("settings")) {
        void showUser();
      }
    });

    setWorkspace(opened);
    dispatch(activityChanged(INITIAL_WORKER_STATUS));
    dispatch(preferencesChanged({ accountId }));
    await showUser();
    void opened.wake();
  };
}

/** Leaves the open account. A kept copy holds its unsent changes for that account's next sign-in. */
export function closeAccount(localCopy: "keep" | "delete"): AppThunk {
  return async (dispatch, getState) => {
    const { notebook, stop } = workspace();
    const { accountId } = getState().preferences;
    stop();
    hideToast();
    dispatch(preferencesChanged({ accountId: null }));
    dispatch(sessionChanged({ phase: "signedOut" }));
    await notebook.write((transaction) => storedToken.write(transaction, null));
    await notebook.close();
    setWorkspace(null);
    if (localCopy === "delete" && accountId) {
      await deleteNotebookFile(accountId);
      await deletePhotoStore(accountId);
    }
  };
}
