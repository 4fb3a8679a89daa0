import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { firstSupported, MEANING_LANGUAGES, type InterfaceLanguage } from "@/domain/languages";
import { SPEECH_RATE } from "@/domain/limits";
import type { WordSort } from "@/domain/note-view";
import type { AccountSettings } from "@/domain/records";
import { deviceLanguageTags } from "@/services/device/languages";

const STORAGE_KEY = "preferences";

export type TipName = "swipe" | "select" | "edit";

/** What belongs to this device. The account settings here are those that a new account starts with. */
export interface Preferences extends AccountSettings {
  /** Whose notebook to open at start. */
  accountId: string | null;
  /** Null follows the device. */
  interfaceLanguage: InterfaceLanguage | null;
  wordSort: WordSort;
  seenTips: TipName[];
  /** Where a tutorial that was closed halfway resumes. */
  tutorialCard: number;
  /** The words chosen on its first card, or null before any is tapped. */
  tutorialTerms: string[] | null;
}

function defaults(): Preferences {
  const nativeLang = firstSupported(deviceLanguageTags(), MEANING_LANGUAGES);
  return {
    nativeLang,
    studyLang: "en",
    speechRate: SPEECH_RATE.normal,
    tutorialDone: false,
    accountId: null,
    interfaceLanguage: null,
    wordSort: "added",
    seenTips: [],
    tutorialCard: 0,
    tutorialTerms: null,
  };
}

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: defaults,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export async function loadPreferences(): Promise<Partial<Preferences>> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}") as Partial<Preferences>;
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
