import type { TFunction } from "i18next";

import type { IconName } from "@/constants/icons";
import { LIMITS } from "@/domain/limits";
import type { PhotoProblem, ScanStage } from "@/domain/scan-review";

export const STAGE_ICONS: Record<ScanStage, IconName> = {
  reading: "search",
  queued: "cloud",
  overLimit: "alert",
  refused: "alert",
  empty: "search",
  ready: "select",
};

export function describeProblem(t: TFunction, problem: PhotoProblem | "notSaved"): string {
  return t(`scan.problems.${problem}`, { megapixels: LIMITS.imagePixels / 1_000_000 });
}

export function formatMoment(language: string, moment: string | number): string {
  return new Date(moment).toLocaleString(language, {
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  });
}
