import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { isWaiting } from "@/domain/enrichment";
import { OWN_LANGUAGE_NAMES } from "@/domain/languages";
import { fillIn, sampleLanguage, SAMPLES } from "@/domain/tutorial/lesson";
import { useCountUp } from "@/hooks/tutorial/useCountUp";

import { joinFacts } from "../library/summaries";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { CardFrame, type CardProps } from "./CardFrame";
import { SampleRows, type RowDeed } from "./SampleRows";

const FILL_INTERVAL = 380;

export function NotesCard({ lesson, isOpen, onTried }: CardProps) {
  const { t } = useTranslation();
  const { studyLang, nativeLang } = lesson;
  const [deed, setDeed] = useState<RowDeed | null>(null);
  const fillsAtOnce = useReducedMotion();
  const filled = useCountUp(lesson.words.length, FILL_INTERVAL, isOpen && !fillsAtOnce);
  const words = lesson.words
    .map((word, place) =>
      fillsAtOnce || place < filled ? fillIn(word, nativeLang) : { ...word, progress: null }
    )
    .filter((word) => !word.deleted);
  const current = words.findIndex(isWaiting) + 1;

  return (
    <CardFrame
      card="notes"
      hint={t(`tutorial.notes.hints.${deed ?? "try"}`)}
      isPraise={deed !== null}
    >
      <Card>
        <Row
          strong
          icon="note"
          title={SAMPLES[studyLang].title}
          lang={studyLang}
          detail={joinFacts(
            t(`languages.${studyLang}`),
            current > 0
              ? t("filling.progress", { current, total: words.length })
              : t("counts.words", { count: words.length })
          )}
        />
        <SampleRows
          flashOnFill
          lesson={lesson}
          words={words}
          onDeed={(latest) => {
            setDeed(latest);
            onTried();
          }}
        />
      </Card>
      {sampleLanguage(nativeLang) !== nativeLang && (
        <Text variant="caption" tone="muted" centered>
          {t("tutorial.notes.inEnglish", { language: OWN_LANGUAGE_NAMES[nativeLang] })}
        </Text>
      )}
    </CardFrame>
  );
}
