import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import type { Word } from "@/domain/records";
import { useTheme } from "@/hooks/useTheme";

import { Appear } from "../ui/Appear";
import { Label } from "../ui/Section";
import { Text } from "../ui/Text";

/** A missed word drops in from the card above. */
const DROP = -72;

/** Where missed words are set aside. */
export function ReviewShelf({ words }: { words: Word[] }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const title = t("tutorial.test.toReview");
  return (
    <View role="group" aria-label={title} style={[styles.shelf, { borderColor: theme.hairline }]}>
      <Label style={styles.title}>{title}</Label>
      {words.length === 0 && (
        <Text variant="caption" tone="muted" style={styles.empty}>
          {t("tutorial.test.nothingMissed")}
        </Text>
      )}
      {words.map(({ id, term, lang }) => (
        <Appear key={id} rise={DROP} style={[styles.word, { backgroundColor: theme.card }]}>
          <Text variant="button" tone="danger" lang={lang}>
            {term}
          </Text>
        </Appear>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {
    minHeight: 48,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    gap: 6,
    padding: 6,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: RADIUS.card,
  },
  title: { flexGrow: 1, marginLeft: SPACE.small },
  empty: { marginRight: SPACE.small },
  word: { paddingVertical: 5, paddingHorizontal: SPACE.medium, borderRadius: 10 },
});
