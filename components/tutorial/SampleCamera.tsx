import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import type { StudyLanguage } from "@/domain/languages";
import { SAMPLES } from "@/domain/tutorial/lesson";
import { useTheme } from "@/hooks/useTheme";

import { WordChips } from "../scan/WordChips";
import { Appear } from "../ui/Appear";
import { Card } from "../ui/Card";
import { Touchable } from "../ui/Touchable";
import { BookPage } from "./BookPage";
import { Flash } from "./Flash";
import { LiftingChip, PrintedWords } from "./LiftingChip";
import { PHOTO } from "./photo-colors";

interface SampleCameraProps {
  lang: StudyLanguage;
  isScanned: boolean;
  selected: string[];
  onShutter: () => void;
  onSelect: (selected: string[]) => void;
}

/** A viewfinder on the sample page, whose shutter gives way to the page's words. */
export function SampleCamera({
  lang,
  isScanned,
  selected,
  onShutter,
  onSelect,
}: SampleCameraProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [printedWords] = useState(() => new Map<string, View | null>());

  return (
    <Card style={styles.viewfinder}>
      <View style={[styles.photo, isScanned && styles.aboveChips]}>
        <BookPage
          lang={lang}
          marked={isScanned ? selected : []}
          onPrint={(term, view) => void printedWords.set(term, view)}
        />
      </View>
      {isScanned ? (
        <>
          <Flash color={PHOTO.shutter} strength={0.6} />
          <View style={styles.chips}>
            <Appear
              rise={SPACE.huge}
              style={[StyleSheet.absoluteFill, { backgroundColor: theme.card }]}
            />
            <PrintedWords value={printedWords}>
              <WordChips
                label={t("scan.words")}
                words={Object.keys(SAMPLES[lang].entries)}
                lang={lang}
                selected={selected}
                onChange={onSelect}
                ChipComponent={LiftingChip}
              />
            </PrintedWords>
          </View>
        </>
      ) : (
        <Touchable aria-label={t("scan.takePhoto")} onPress={onShutter} style={styles.shutter}>
          <View style={styles.release} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, minHeight: 200, justifyContent: "flex-end", paddingTop: 76 },
  photo: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  // Or its dark edge would show around the rounded corners.
  aboveChips: { bottom: RADIUS.card },
  chips: { paddingVertical: SPACE.small, paddingHorizontal: SPACE.medium },
  shutter: {
    width: 68,
    height: 68,
    alignSelf: "center",
    marginBottom: SPACE.large,
    padding: SPACE.tiny,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: PHOTO.shutter,
  },
  release: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: PHOTO.shutter },
});
