import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import { wordOf } from "@/domain/word-lists/plan";
import type { NewWord } from "@/domain/word-lists/shelves";
import type { ListPreview } from "@/services/word-lists/preview";

import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

const WORDS_SHOWN = 4;

function SampleWord({ word }: { word: NewWord }) {
  const { t } = useTranslation();
  const { term, lang, reading, meaning, examples } = word;
  return (
    <View accessible style={styles.word}>
      <View style={styles.headword}>
        <Text variant="strong" lang={lang} style={styles.wrapping}>
          {term}
        </Text>
        {reading !== null && (
          <Text variant="detail" tone="muted" lang={lang} style={styles.wrapping}>
            {reading}
          </Text>
        )}
      </View>
      <Text variant="detail" tone={meaning === null ? "muted" : "ink"} numberOfLines={2}>
        {meaning ?? t("wordLists.preview.toBeFilled")}
      </Text>
      {examples.length > 0 && (
        <Text variant="caption" tone="muted" lang={lang} numberOfLines={1}>
          {examples[0]}
        </Text>
      )}
    </View>
  );
}

/** The list's first rows as the words that they would become. */
export function FirstWords({
  preview: { entries, destination, duplicates },
}: {
  preview: ListPreview;
}) {
  const { t } = useTranslation();
  const repeatedLines = new Set(
    duplicates.filter(({ reason }) => reason.code === "repeated").map(({ line }) => line)
  );
  const firstEntries = entries
    .filter((entry) => entry.word && !repeatedLines.has(entry.line))
    .slice(0, WORDS_SHOWN);
  if (firstEntries.length === 0) {
    return null;
  }
  return (
    <Section title={t("wordLists.preview.firstWords")}>
      <RowGroup role="group" aria-label={t("wordLists.preview.firstWords")}>
        {firstEntries.map((entry) => {
          const word = wordOf(entry, destination);
          return word && <SampleWord key={entry.line} word={word} />;
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  word: { paddingHorizontal: SPACE.large, paddingVertical: 10 },
  headword: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.small,
  },
  wrapping: { flexShrink: 1 },
});
