import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import { MEANING_LANGUAGES, OWN_LANGUAGE_NAMES, STUDY_LANGUAGES } from "@/domain/languages";
import type { Lesson } from "@/hooks/tutorial/useLesson";
import { useTheme } from "@/hooks/useTheme";

import { choose, type Choice } from "../sheets/menu";
import { ButtonRow } from "../ui/ButtonRow";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface PickerProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Picker<Value>({ label, choices, value, onChange }: PickerProps<Value>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const current = choices.find((choice) => choice.value === value);
  return (
    <Touchable
      aria-label={t("common.labelled", { label, text: current?.title })}
      onPress={async () => onChange((await choose(label, choices, value)) ?? value)}
      style={[styles.picker, { backgroundColor: theme.card }]}
    >
      <View style={styles.texts}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="button" lang={current?.lang}>
          {current?.title}
        </Text>
      </View>
      <Icon name="down" tone="muted" size={18} />
    </Touchable>
  );
}

/** What the learner studies, and which language meanings are in. */
export function LanguageChoices({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Picker
        label={t("tutorial.studying")}
        choices={STUDY_LANGUAGES.map((value) => ({ value, title: t(`languages.${value}`) }))}
        value={lesson.studyLang}
        onChange={(studyLang) => lesson.chooseLanguages({ studyLang })}
      />
      <Picker
        label={t("tutorial.meaningsIn")}
        choices={MEANING_LANGUAGES.map((value) => ({
          value,
          title: OWN_LANGUAGE_NAMES[value],
          lang: value,
        }))}
        value={lesson.nativeLang}
        onChange={(nativeLang) => lesson.chooseLanguages({ nativeLang })}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexGrow: 1,
    minWidth: "46%",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: SPACE.medium,
    borderRadius: RADIUS.card,
  },
  texts: { flexShrink: 1 },
});
