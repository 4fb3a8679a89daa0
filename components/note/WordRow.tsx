import { memo } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import { TYPE } from "@/constants/type";
import { isWaiting } from "@/domain/enrichment";
import type { WordSummary } from "@/domain/word-summary";
import { useTheme } from "@/hooks/useTheme";

import { CheckMark } from "../ui/CheckMark";
import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { StarButton } from "./StarButton";
import { SwipeRow } from "./SwipeRow";
import { WordCells, type WordCellsProps } from "./WordCells";

/** All rows of a list have this height, so neither filling in nor hiding moves any of them. */
export function wordRowHeight(meaningLines: number): number {
  const text = TYPE.strong.lineHeight + meaningLines * TYPE.detail.lineHeight;
  return Math.ceil(text * PixelRatio.getFontScale()) + (meaningLines > 1 ? 14 : 18);
}

type WordHandler = (word: WordSummary) => unknown;

export interface WordRowProps extends WordCellsProps {
  /** Set while the learner selects many. */
  selected?: boolean;
  onPress: WordHandler;
  onLongPress?: WordHandler;
  onHighlight: WordHandler;
  onDelete: WordHandler;
  onRetry?: WordHandler;
}

/** Memoised, because the list calls `renderItem` for every mounted row after each write. */
export const WordRow = memo(function WordRow({
  selected,
  onPress,
  onLongPress,
  onHighlight,
  onDelete,
  onRetry,
  ...cells
}: WordRowProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { word, hide } = cells;
  const isSelecting = selected !== undefined;

  return (
    <SwipeRow
      enabled={!isSelecting}
      onHighlight={() => onHighlight(word)}
      onDelete={() => onDelete(word)}
    >
      {(isSwiping) => (
        <View style={[styles.row, { height: wordRowHeight(cells.meaningLines) }]}>
          <Touchable
            role={isSelecting ? "checkbox" : "button"}
            aria-checked={selected}
            onPress={() => !isSwiping && onPress(word)}
            onLongPress={onLongPress && (() => void onLongPress(word))}
            style={styles.body}
          >
            {isSelecting && <CheckMark checked={selected} />}
            <WordCells {...cells} />
            {word.mistakeCount > 0 && (
              <Text
                role="img"
                aria-label={t("counts.mistakes", { count: word.mistakeCount })}
                variant="caption"
                tone="danger"
              >
                ×{word.mistakeCount}
              </Text>
            )}
            {isWaiting(word) && (
              <View
                role="img"
                aria-label={t("note.beingFilled")}
                style={[styles.dot, { borderColor: theme.accent }]}
              />
            )}
          </Touchable>
          {word.enrichState === "failed" && !isSelecting && (
            <Chip label={t("common.retry")} onPress={() => onRetry?.(word)} style={styles.retry} />
          )}
          <StarButton
            term={hide === "terms" ? undefined : word.term}
            highlighted={word.highlighted}
            onPress={() => !isSwiping && onHighlight(word)}
          />
        </View>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.tiny },
  body: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.medium,
    paddingLeft: SPACE.large,
    outlineOffset: -3,
  },
  dot: { width: 9, height: 9, borderWidth: 1.5, borderRadius: RADIUS.pill },
  retry: { marginLeft: SPACE.small },
});
