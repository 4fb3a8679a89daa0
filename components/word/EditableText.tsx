import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE, TOUCH_TARGET } from "@/constants/layout";

import { Touchable } from "../ui/Touchable";

interface EditableTextProps {
  label: string;
  /** The text as a screen reader should say it. */
  text: string;
  aside?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** Text of an entry, which a tap turns into its editor. */
export function EditableText({ label, text, aside, onPress, children }: EditableTextProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("common.labelled", { label, text })}
      accessibilityHint={t("word.editHint")}
      onPress={onPress}
      style={styles.line}
    >
      <View style={styles.text}>{children}</View>
      {aside}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.medium,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
