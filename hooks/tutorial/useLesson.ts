import { useState } from "react";

import type { AccountSettings, Word } from "@/domain/records";
import { chosenWords, defaultTerms, scanSample } from "@/domain/tutorial/lesson";
import { preferencesChanged } from "@/store/preferences";

import { useAppDispatch, useAppSelector, useSettings } from "../useStore";

type Languages = Pick<AccountSettings, "studyLang" | "nativeLang">;

/** What the four cards share: two languages, and sample words that never reach the notebook. */
export function useLesson() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector((state) => state.session.phase === "signedIn");
  const tappedTerms = useAppSelector((state) => state.preferences.tutorialTerms);
  const [{ studyLang, nativeLang }, setLanguages] = useState<Languages>(useSettings());
  const [pageWords, setPageWords] = useState(() => scanSample(studyLang, Date.now()));
  const selected = tappedTerms ?? defaultTerms(studyLang);

  function chooseLanguages(choice: Partial<Languages>) {
    setLanguages({ studyLang, nativeLang, ...choice });
    if (choice.studyLang && choice.studyLang !== studyLang) {
      setPageWords(scanSample(choice.studyLang, Date.now()));
      dispatch(preferencesChanged({ tutorialTerms: null }));
    }
    if (!isSignedIn) {
      dispatch(preferencesChanged(choice));
    }
  }

  function change(id: string, rule: (word: Word, now: number) => Word) {
    const now = Date.now();
    setPageWords((words) => words.map((word) => (word.id === id ? rule(word, now) : word)));
  }

  return {
    studyLang,
    nativeLang,
    selected,
    words: chosenWords(pageWords, selected),
    chooseLanguages,
    select: (tutorialTerms: string[]) => void dispatch(preferencesChanged({ tutorialTerms })),
    change,
  };
}

export type Lesson = ReturnType<typeof useLesson>;
