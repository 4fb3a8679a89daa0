import { skipToken } from "@reduxjs/toolkit/query";
import { useIsFocused } from "expo-router";

import { useTestSetupQuery } from "@/store/views/tests";

/** What there is to test. It is not read again while a test covers it. */
export function useTestSetup() {
  return useTestSetupQuery(useIsFocused() ? undefined : skipToken);
}
