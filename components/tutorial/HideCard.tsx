import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import type { HideMode } from "@/domain/note-view";
import type { Word } from "@/domain/records";
import { fillIn } from "@/domain/tutorial/lesson";
import { usePeek } from "@/hooks/usePeek";

import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { CardFrame, type CardProps } from "./CardFrame";
import { SampleRows } from "./SampleRows";

const SIDES = ["meanings", "terms"] as const;

export function HideCard({ lesson, onTried }: CardProps) {
  const { t } = useTranslation();
  const [hide, setHide] = useState<HideMode>("off");
  const [hasPeeked, setHasPeeked] = useState(false);
  const [peekedId, peek] = usePeek();
  const words = lesson.words.filter((word) => !word.deleted);
  const nextStep = hide === "off" ? "cover" : "peek";

  function toggle(side: HideMode) {
    setHide(hide === side ? "off" : side);
    peek(null);
  }

  function peekAt(word: Word) {
    peek(word.id);
    setHasPeeked(true);
    onTried();
  }

  return (
    <CardFrame
      card="hide"
      hint={t(`tutorial.hide.hints.${hasPeeked ? "peeked" : nextStep}`)}
      isPraise={hasPeeked}
    >
      <Card>
        <View style={styles.toolbar}>
          {SIDES.map((side) => (
            <Chip
              key={side}
              role="checkbox"
              aria-checked={hide === side}
              aria-label={t(`note.hideModes.${side}`)}
              icon={hide === side ? "eyeClosed" : "eye"}
              label={t(`note.hidden.${side}`)}
              active={hide === side}
              onPress={() => toggle(side)}
            />
          ))}
        </View>
        <SampleRows
          lesson={lesson}
          words={words.map((word) => fillIn(word, lesson.nativeLang))}
          hiddenIn={(word) => (word.id === peekedId ? "off" : hide)}
          onPeek={peekAt}
        />
      </Card>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.small,
    padding: SPACE.medium,
  },
});
