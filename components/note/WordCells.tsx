import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import { TYPE } from "@/constants/type";
import { isWaiting } from "@/domain/enrichment";
import type { MeaningLanguage } from "@/domain/languages";
import type { HideMode } from "@/domain/note-view";
import { readingLanguage } from "@/domain/pronunciation";
import type { WordSummary } from "@/domain/word-summary";
import { useTheme } from "@/hooks/useTheme";

import { Text } from "../ui/Text";
import { Marker } from "./Marker";

/** Every mask has one size, so that none gives away the length of its answer. */
function Mask({ label, lineHeight }: { label: string; lineHeight: number }) {
  const theme = useTheme();
  const height = lineHeight * PixelRatio.getFontScale() - 2 * MASK_MARGIN;
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.mask, { height, backgroundColor: theme.hairline }]}
    />
  );
}

export interface WordCellsProps {
  word: WordSummary;
  hide: HideMode;
  meaningLanguage: MeaningLanguage;
  meaningLines: number;
}

/** The term with its reading, and the meaning beneath. Hidden text is not drawn at all. */
export function WordCells({ word, hide, meaningLanguage, meaningLines }: WordCellsProps) {
  const { t } = useTranslation();
  const meaning = word.meaning ?? word.progress?.suggestion?.meaning;

  return (
    <View style={styles.cells}>
      {hide === "terms" ? (
        <Mask label={t("note.termHidden")} lineHeight={TYPE.strong.lineHeight} />
      ) : (
        <View style={styles.headword}>
          <Marker on={word.highlighted}>
            <Text variant="strong" lang={word.lang} numberOfLines={1}>
              {word.term}
            </Text>
          </Marker>
          <Text
            variant="detail"
            tone="muted"
            lang={readingLanguage(word)}
            numberOfLines={1}
            style={styles.reading}
          >
            {word.reading !== word.term && word.reading}
          </Text>
        </View>
      )}
      {hide === "meanings" ? (
        <Mask label={t("note.meaningHidden")} lineHeight={TYPE.detail.lineHeight} />
      ) : (
        <Text
          variant="detail"
          tone={word.meaning ? "ink" : "muted"}
          lang={meaning ? meaningLanguage : undefined}
          numberOfLines={meaningLines}
          style={styles.meaning}
        >
          {meaning?.replace(/\n+/g, "; ") ??
            (isWaiting(word) ? t("note.pending") : t("note.noMeaning"))}
        </Text>
      )}
    </View>
  );
}

const MASK_MARGIN = 3;

const styles = StyleSheet.create({
  cells: { flex: 1 },
  headword: { flexDirection: "row", alignItems: "flex-end", gap: SPACE.medium },
  reading: { flexShrink: 1, marginBottom: 1 },
  meaning: { textAlign: "left" },
  mask: { width: 132, maxWidth: "100%", marginVertical: MASK_MARGIN, borderRadius: RADIUS.small },
});
