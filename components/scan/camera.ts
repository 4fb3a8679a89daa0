import type { Ref } from "react";

/** "denied" can be asked again from the app, and "blocked" only changed in the device's settings. */
export type CameraStatus =
  | "starting"
  | "ready"
  | "denied"
  | "blocked"
  | "blockedInBrowser"
  | "unavailable";

export function isCameraProblem(status: CameraStatus) {
  return status !== "starting" && status !== "ready";
}

export interface CameraHandle {
  /** Answers with the address of a temporary image. */
  takePhoto: () => Promise<string | undefined>;
}

export interface PageCameraProps {
  ref: Ref<CameraHandle>;
  onStatus: (status: CameraStatus) => void;
}
