import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Note } from "@/domain/records";
import type { WordSummary } from "@/domain/word-summary";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Tray } from "../ui/Tray";
import { copyToAnotherNote, moveToAnotherNote } from "./placing";
import { toggleHighlights, removeWords, requestRefill } from "./word-actions";

interface SelectionTrayProps {
  note: Note;
  words: WordSummary[];
  onActed: () => void;
}

export function SelectionTray({ note, words, onActed }: SelectionTrayProps) {
  const { t } = useTranslation();
  const actions = [
    { icon: "star", tone: "ink", label: t("words.highlight"), run: () => toggleHighlights(words) },
    {
      icon: "move",
      tone: "ink",
      label: t("words.move"),
      run: () => moveToAnotherNote(note, words),
    },
    {
      icon: "copy",
      tone: "ink",
      label: t("words.copy"),
      run: () => copyToAnotherNote(note, words),
    },
    { icon: "sparkle", tone: "ink", label: t("words.refill"), run: () => requestRefill(words) },
    { icon: "trash", tone: "danger", label: t("common.delete"), run: () => removeWords(words) },
  ] as const;

  return (
    <Tray stacked>
      <View style={styles.actions}>
        {actions.map(({ icon, tone, label, run }) => (
          <Touchable
            key={icon}
            disabled={words.length === 0}
            onPress={async () => (await run()) && onActed()}
            style={styles.action}
          >
            <Icon name={icon} tone={tone} />
            <Text variant="caption" tone={tone}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Tray>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap" },
  action: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
});
