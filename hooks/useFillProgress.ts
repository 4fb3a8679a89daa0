import { useState } from "react";

import { isWaiting } from "@/domain/enrichment";
import type { WordSummary } from "@/domain/word-summary";

import { useAppSelector } from "./useStore";

/** Why waiting words are not being filled in just now, or null when they are. */
export function useWaitReason(words: WordSummary[]) {
  const pause = useAppSelector(({ activity }) =>
    activity.isOnline ? activity.enrichmentPause : "offline"
  );
  const waiting = words.filter(isWaiting);
  if (waiting.length === 0) {
    return null;
  }
  return pause ?? (waiting.some((word) => word.progress?.failures) ? "retrying" : null);
}

/** How far the present run of filling has come, counted from when the note last had none waiting. */
export function useFillProgress(words: WordSummary[]) {
  const waiting = words.filter(isWaiting).length;
  const [run, setRun] = useState({ waiting, total: waiting });
  if (waiting !== run.waiting) {
    setRun({ waiting, total: waiting === 0 ? 0 : run.total + Math.max(0, waiting - run.waiting) });
  }
  return waiting === 0 ? null : { current: run.total - run.waiting + 1, total: run.total };
}
