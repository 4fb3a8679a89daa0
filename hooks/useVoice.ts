import type { Voice } from "expo-speech";
import { useEffect, useState } from "react";

import { SECOND } from "@/domain/clock";
import type { StudyLanguage } from "@/domain/languages";
import { findVoice, pronounce } from "@/services/device/speech";

import { useSettings } from "./useStore";

/** A function that speaks in the language, or null while the device has no voice for it. */
export function useVoice(language: StudyLanguage) {
  const { speechRate } = useSettings();
  const [found, setFound] = useState<Partial<Record<StudyLanguage, Voice>>>({});
  const voice = found[language];

  // A device's first answer may be empty, or never come, while its voices load.
  useEffect(() => {
    if (voice) {
      return undefined;
    }
    const look = () =>
      void findVoice(language).then(
        (match) => match && setFound((earlier) => ({ ...earlier, [language]: match })),
        () => {}
      );
    look();
    const timer = setInterval(look, SECOND);
    return () => clearInterval(timer);
  }, [language, voice]);

  return voice ? (text: string, rate = speechRate) => void pronounce(text, voice, rate) : null;
}
