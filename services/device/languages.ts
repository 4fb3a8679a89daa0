import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";

import { firstSupported, INTERFACE_LANGUAGES, type InterfaceLanguage } from "@/domain/languages";
import { RESOURCES } from "@/locales";

export function deviceLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}

/** Shows the interface in the chosen language, or in the device's when none is chosen. */
export function showInterfaceIn(choice: InterfaceLanguage | null): void {
  const language = choice ?? firstSupported(deviceLanguageTags(), INTERFACE_LANGUAGES);
  if (!i18next.isInitialized) {
    void i18next.use(initReactI18next).init({
      resources: RESOURCES,
      lng: language,
      fallbackLng: "en",
      // Translations are only ever drawn as text, never as markup.
      interpolation: { escapeValue: false },
    });
  } else if (i18next.language !== language) {
    void i18next.changeLanguage(language);
  }
  if (Platform.OS === "web") {
    document.documentElement.lang = language;
  }
}
