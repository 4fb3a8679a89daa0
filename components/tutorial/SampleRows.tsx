import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { isWaiting, type TrackedWord } from "@/domain/enrichment";
import type { HideMode } from "@/domain/note-view";
import type { Word } from "@/domain/records";
import { markDeleted, markRestored } from "@/domain/stamps";
import { fillIn, sampleLanguage } from "@/domain/tutorial/lesson";
import { editWord } from "@/domain/words";
import type { Lesson } from "@/hooks/tutorial/useLesson";
import { useRoom } from "@/hooks/tutorial/useRoom";
import { useTheme } from "@/hooks/useTheme";
import { offerUndo } from "@/services/device/toast";

import { WordRow } from "../note/WordRow";
import { openSheet } from "../sheets/open-sheet";
import { Button } from "../ui/Button";
import { Hairline } from "../ui/Hairline";
import { SourceTag } from "../word/SourceTag";
import { Flash } from "./Flash";
import { MeaningSheet } from "./MeaningSheet";

export type RowDeed = "highlighted" | "corrected" | "deleted";

interface SampleRowsProps {
  lesson: Lesson;
  words: TrackedWord[];
  flashOnFill?: boolean;
  hiddenIn?: (word: Word) => HideMode;
  onPeek?: (word: Word) => void;
  onDeed?: (deed: RowDeed) => void;
}

/** The rows of a note, working on the lesson's words. */
export function SampleRows({
  lesson,
  words,
  flashOnFill,
  hiddenIn,
  onPeek,
  onDeed,
}: SampleRowsProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isCramped } = useRoom();
  const meaningLanguage = sampleLanguage(lesson.nativeLang);

  function highlight({ id, highlighted }: Word) {
    lesson.change(id, (word, now) => editWord(word, { highlighted: !highlighted }, now));
    if (!highlighted) {
      onDeed?.("highlighted");
    }
  }

  function remove({ id, term }: Word) {
    lesson.change(id, markDeleted);
    offerUndo(t("library.deleted", { name: term }), () => lesson.change(id, markRestored));
    onDeed?.("deleted");
  }

  function correct(opened: Word) {
    function save(meaning: string) {
      lesson.change(opened.id, (word, now) => editWord(word, { meaning }, now));
      onDeed?.("corrected");
    }
    const word = fillIn(opened, lesson.nativeLang);
    return openSheet((close) => (
      <MeaningSheet word={word} lang={meaningLanguage} onChange={save} onClose={close} />
    ));
  }

  if (words.length === 0) {
    return (
      <Button
        kind="secondary"
        icon="refresh"
        label={t("tutorial.notes.restore")}
        onPress={() => lesson.words.forEach(({ id }) => lesson.change(id, markRestored))}
        style={styles.restore}
      />
    );
  }
  return (
    <View role="list" aria-label={t("library.words")}>
      {words.map((word) => {
        const hide = hiddenIn?.(word) ?? "off";
        return (
          <View key={word.id} role="listitem">
            <Hairline />
            <WordRow
              word={word}
              hide={hide}
              meaningLanguage={meaningLanguage}
              meaningLines={isCramped ? 2 : 1}
              onPress={() => (hide === "off" ? correct(word) : onPeek?.(word))}
              onHighlight={() => highlight(word)}
              onDelete={() => remove(word)}
            />
            {word.editedFields.includes("meaning") && (
              <View
                style={
                  isCramped
                    ? styles.sourceBelowRow
                    : [styles.source, { backgroundColor: theme.card }]
                }
              >
                <SourceTag source="manual" />
              </View>
            )}
            {flashOnFill && !isWaiting(word) && <Flash color={theme.accent} strength={0.16} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  restore: { margin: SPACE.large },
  sourceBelowRow: { marginLeft: SPACE.large, marginBottom: SPACE.small },
  source: {
    position: "absolute",
    top: SPACE.medium,
    right: TOUCH_TARGET + SPACE.tiny,
    paddingHorizontal: SPACE.tiny,
    borderRadius: SPACE.tiny,
    pointerEvents: "none",
  },
});
