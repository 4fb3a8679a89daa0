import { useTranslation } from "react-i18next";

import {
  INTERFACE_LANGUAGES,
  MEANING_LANGUAGES,
  OWN_LANGUAGE_NAMES,
  STUDY_LANGUAGES,
  type MeaningLanguage,
} from "@/domain/languages";
import { useAppDispatch, useAppSelector, useSettings } from "@/hooks/useStore";
import { preferencesChanged } from "@/store/preferences";

import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { ChoiceRow } from "./ChoiceRow";
import { saveSettings } from "./save-settings";

function underOwnName<Language extends MeaningLanguage>(language: Language) {
  return { value: language, title: OWN_LANGUAGE_NAMES[language], lang: language };
}

export function LanguageSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const chosenInterface = useAppSelector((state) => state.preferences.interfaceLanguage);

  return (
    <Section title={t("settings.languages")}>
      <RowGroup>
        <ChoiceRow
          title={t("settings.meaningLanguage")}
          detail={t("settings.meaningLanguageHint")}
          choices={MEANING_LANGUAGES.map(underOwnName)}
          value={settings.nativeLang}
          onChange={(nativeLang) => saveSettings({ nativeLang })}
        />
        <ChoiceRow
          title={t("settings.studyLanguage")}
          detail={t("settings.studyLanguageHint")}
          choices={STUDY_LANGUAGES.map((value) => ({ value, title: t(`languages.${value}`) }))}
          value={settings.studyLang}
          onChange={(studyLang) => saveSettings({ studyLang })}
        />
        <ChoiceRow
          title={t("settings.interfaceLanguage")}
          choices={[
            { value: null, title: t("settings.deviceLanguage") },
            ...INTERFACE_LANGUAGES.map(underOwnName),
          ]}
          value={chosenInterface}
          onChange={(interfaceLanguage) => dispatch(preferencesChanged({ interfaceLanguage }))}
        />
      </RowGroup>
    </Section>
  );
}
