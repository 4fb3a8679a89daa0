import { skipToken } from "@reduxjs/toolkit/query";
import { useIsFocused } from "expo-router";

import { stageOf } from "@/domain/scan-review";
import { useScansQuery } from "@/store/views/scans";

import { useAppSelector } from "../useStore";

/** This device's scans, newest first. A screen that is covered or leaving keeps what it last read. */
export function useScans() {
  const view = useScansQuery(useIsFocused() ? undefined : skipToken);
  const isOnline = useAppSelector((state) => state.activity.isOnline);
  const scans = (view.data ?? []).map((scan) => ({
    ...scan,
    stage: stageOf(scan.state, isOnline),
  }));
  return { view, scans };
}
