import { systemClock } from "@/domain/clock";
import { endSession, eraseAccount, sendLastWork, type UnsentWork } from "@/services/account/leave";

import { closeAccount } from "./account";
import type { AppThunk } from "./store";
import { workspace } from "./workspace";

/** The device keeps nothing, unless it has work that the server lacks. Then the learner is asked. */
export function signOut(agreesToLeave: (unsent: UnsentWork) => Promise<boolean>): AppThunk {
  return async (dispatch) => {
    const unsent = await sendLastWork(workspace(), systemClock);
    const isAllSent = unsent.changes + unsent.scans === 0;
    if (isAllSent || (await agreesToLeave(unsent))) {
      endSession(workspace().api);
      await dispatch(closeAccount(isAllSent ? "delete" : "keep"));
    }
  };
}

/** Rejects, and leaves the device's copy alone, unless the server says that the account is gone. */
export function deleteAccount(): AppThunk {
  return async (dispatch) => {
    await eraseAccount(workspace().api);
    await dispatch(closeAccount("delete"));
  };
}
