import { router } from "expo-router";
import { useEffect, useState } from "react";

import { TUTORIAL_CARDS } from "@/domain/tutorial/lesson";
import { hideToast } from "@/services/device/toast";
import { preferencesChanged } from "@/store/preferences";

import { useAppDispatch, useAppSelector } from "../useStore";

/** Which card shows, and the way out: to Sign-in, or back to Settings for one who is signed in. */
export function useTutorialVisit() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector((state) => state.session.phase === "signedIn");
  const resumeAt = useAppSelector((state) => state.preferences.tutorialCard);
  const [index, setIndex] = useState(resumeAt);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    dispatch(preferencesChanged({ seenTips: [] }));
  }, [dispatch]);

  // Sign-in is a guarded route, which exists only once `tutorialDone` has been rendered.
  useEffect(() => {
    if (isFinished) {
      router.dismissTo(isSignedIn ? "/settings" : "/sign-in");
    }
  }, [isFinished, isSignedIn]);

  function turnTo(next: number) {
    if (TUTORIAL_CARDS[next] && !isFinished) {
      hideToast();
      setIndex(next);
      dispatch(preferencesChanged({ tutorialCard: next }));
    }
  }

  function finish() {
    hideToast();
    dispatch(preferencesChanged({ tutorialDone: true, tutorialCard: 0, tutorialTerms: null }));
    setIsFinished(true);
  }

  return { index, isSignedIn, turnTo, finish };
}
