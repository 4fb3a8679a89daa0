import { useEffect, useState } from "react";

import { preferencesChanged, type TipName } from "@/store/preferences";

import { useAppDispatch, useAppSelector } from "./useStore";

/** The first of these tips that the learner has not seen. Showing it counts as seeing it. */
export function useTip(names: TipName[]) {
  const dispatch = useAppDispatch();
  const seenTips = useAppSelector((state) => state.preferences.seenTips);
  const [tip, setTip] = useState(() => names.find((name) => !seenTips.includes(name)));

  useEffect(() => {
    if (tip && !seenTips.includes(tip)) {
      dispatch(preferencesChanged({ seenTips: [...seenTips, tip] }));
    }
  }, [dispatch, seenTips, tip]);

  return { tip, dismiss: () => setTip(undefined) };
}
