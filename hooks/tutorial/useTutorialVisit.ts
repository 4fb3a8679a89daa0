import { router } from "expo-router";
import { useEffect, useState } from "react";

import { preferencesChanged } from "@/store/preferences";

import { useAppDispatch, useAppSelector } from "../useStore";

export function useTutorialVisit() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector((state) => state.session.phase === "signedIn");
  const [isFinished, setIsFinished] = useState(false);

  // Sign-in is a guarded route, which exists only once `tutorialDone` has been rendered.
  useEffect(() => {
    if (isFinished) {
      router.dismissTo(isSignedIn ? "/settings" : "/sign-in");
    }
  }, [isFinished, isSignedIn]);

  return {
    finish: () => {
      dispatch(preferencesChanged({ tutorialDone: true, tutorialCard: 0 }));
      setIsFinished(true);
    },
  };
}
