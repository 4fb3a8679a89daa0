/** In records. */
export interface PullProgress {
  done: number;
  total: number;
}

export interface SyncStatus {
  /**
   * - `waiting`: the device is offline, or changes are about to be sent.
   * - `failed`: the last attempt broke off and will be repeated, or the server rejected records.
   * - `signedOut`: the session has ended. Nothing is wiped, and only `wake` tries again.
   */
  state: "synced" | "syncing" | "waiting" | "failed" | "signedOut";
  /** Set during a pull of more than one page. */
  progress: PullProgress | null;
  /** How many records the server refused in the last attempt. They stay on the device, unsent. */
  rejected: number;
  /** Whether this device has ever pulled to the end. Until then, its notebook may only look empty. */
  hasPulled: boolean;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  state: "syncing",
  progress: null,
  rejected: 0,
  hasPulled: false,
};
