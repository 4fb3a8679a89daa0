import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import { answerCard } from "@/database/test-sessions";
import type { TestResult, Word } from "@/domain/records";
import type { TestProgress } from "@/domain/test-session";
import { useSettings } from "@/hooks/useStore";
import { useVoice } from "@/hooks/useVoice";
import { tap } from "@/services/device/haptics";
import { writeNotebook } from "@/store/workspace";

import { Appear } from "../ui/Appear";
import { ButtonRow } from "../ui/ButtonRow";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { ScreenScroll } from "../ui/ScreenScroll";
import { Text, type TextProps } from "../ui/Text";
import { Tray } from "../ui/Tray";
import { AnswerButtons } from "./AnswerButtons";
import { Flashcard } from "./Flashcard";

function Tally(props: TextProps) {
  return (
    <Card style={styles.tally}>
      <Text variant="detail" tone="muted" {...props} />
    </Card>
  );
}

export function RunningTest({ test, word }: { test: TestProgress; word: Word }) {
  const { t } = useTranslation();
  const { nativeLang } = useSettings();
  const speak = useVoice(word.lang);
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const { session, answerCount, cardCount, knewCount } = test;
  const revealed = revealedId === word.id;

  function answer(result: TestResult) {
    tap();
    return writeNotebook((transaction) => answerCard(transaction, session.id, word.id, result));
  }

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar label={t("practice.progress")} done={answerCount} total={cardCount} />
        <ButtonRow style={styles.tallies}>
          <Tally role="status" aria-live="polite">
            {t("practice.position", { position: answerCount + 1, total: cardCount })}
          </Tally>
          <Tally>{t("practice.known", { count: knewCount })}</Tally>
        </ButtonRow>
      </View>
      {/* A revealed card may contain no control, so the scroll view itself must be focusable. */}
      <ScreenScroll key={word.id} tabIndex={revealed ? 0 : undefined}>
        <Appear style={styles.card}>
          <Flashcard
            word={word}
            direction={session.direction}
            meaningLanguage={nativeLang}
            revealed={revealed}
            speak={speak}
            onReveal={() => setRevealedId(word.id)}
          />
        </Appear>
      </ScreenScroll>
      <Tray>
        <AnswerButtons disabled={!revealed} onAnswer={answer} />
      </Tray>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.medium, paddingBottom: SPACE.tiny, paddingHorizontal: SPACE.large },
  tallies: { justifyContent: "center" },
  tally: { paddingVertical: 6, paddingHorizontal: SPACE.medium, borderRadius: RADIUS.pill },
  card: { flexGrow: 1 },
});
