import { getAvailableVoicesAsync, speak, stop, type Voice } from "expo-speech";
import { Platform } from "react-native";

import { SPEECH_LOCALES, type StudyLanguage } from "@/domain/languages";

function localeOf(voice: Voice): string {
  return voice.language.replaceAll("_", "-");
}

/** The language's usual voice, or else one of another region. Hong Kong's speaks Cantonese. */
export async function findVoice(language: StudyLanguage): Promise<Voice | undefined> {
  const voices = (await getAvailableVoicesAsync()).filter(
    (voice) => localeOf(voice).split("-")[0] === language && localeOf(voice) !== "zh-HK"
  );
  return voices.find((voice) => localeOf(voice) === SPEECH_LOCALES[language]) ?? voices[0];
}

export async function pronounce(text: string, voice: Voice, rate: number): Promise<void> {
  await stop();
  // Android's module misreads a locale with a region, so it needs the voice itself. Elsewhere the
  // locale alone is better: it gives the voice that the learner chose in the system's settings.
  const identifier = Platform.OS === "android" ? voice.identifier : undefined;
  speak(text, { language: localeOf(voice), voice: identifier, rate });
}
