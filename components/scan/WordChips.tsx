import type { ComponentType } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import type { StudyLanguage } from "@/domain/languages";

import { Chip, type ChipProps } from "../ui/Chip";

interface WordChipsProps {
  /** Names the group for screen readers. */
  label: string;
  words: readonly string[];
  lang: StudyLanguage;
  selected: readonly string[];
  onChange: (selected: string[]) => void;
  ChipComponent?: ComponentType<ChipProps>;
}

/** The distinct words of a page, each a check box. */
export function WordChips({
  label,
  words,
  lang,
  selected,
  onChange,
  ChipComponent = Chip,
}: WordChipsProps) {
  const chosen = new Set(selected);

  function toggle(word: string) {
    onChange(chosen.has(word) ? selected.filter((other) => other !== word) : [...selected, word]);
  }

  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {words.map((word) => (
        <ChipComponent
          key={word}
          role="checkbox"
          aria-checked={chosen.has(word)}
          active={chosen.has(word)}
          label={word}
          lang={lang}
          onPress={() => toggle(word)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.small },
});
