import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import type { MeaningLanguage } from "@/domain/languages";
import { readingLanguage, spokenText } from "@/domain/pronunciation";
import type { Word } from "@/domain/records";
import type { TestDirection } from "@/domain/test-session";
import type { useVoice } from "@/hooks/useVoice";

import { Appear } from "../ui/Appear";
import { Card } from "../ui/Card";
import { Hairline } from "../ui/Hairline";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Mentions } from "../word/Mentions";
import { partOfSpeechLabel } from "../word/part-of-speech";

/** Texts longer than these are set smaller. */
const SHORT_TERM = 12;
const SHORT_MEANING = 60;
/** So is every term on a screen that large type makes narrower than this. */
const NARROW_SCREEN = 300;

interface FlashcardProps {
  word: Word;
  direction: TestDirection;
  meaningLanguage: MeaningLanguage;
  revealed: boolean;
  onReveal: () => unknown;
  /** Adds a speaker whenever the term shows. */
  speak?: ReturnType<typeof useVoice>;
}

function Term({ word, revealed }: FlashcardProps) {
  const { width, fontScale } = useWindowDimensions();
  const fitsLarge = word.term.length <= SHORT_TERM && width / fontScale >= NARROW_SCREEN;
  return (
    <>
      <Text variant={fitsLarge ? "display" : "title"} lang={word.lang} centered>
        {word.term}
      </Text>
      {/* The line is kept while empty, so that the term stands still when the reading joins it. */}
      <Text aria-hidden={!revealed} tone="muted" lang={readingLanguage(word)} centered>
        {(revealed && word.reading) || " "}
      </Text>
    </>
  );
}

function Meaning({ word: { meaning }, meaningLanguage }: FlashcardProps) {
  const { t } = useTranslation();
  return meaning === null ? (
    <Text variant="italic" tone="muted" centered>
      {t("note.noMeaning")}
    </Text>
  ) : (
    <Text
      variant={meaning.length > SHORT_MEANING ? "lead" : "heading"}
      lang={meaningLanguage}
      centered
    >
      {meaning}
    </Text>
  );
}

/** A question above a line, and its answer below once tapped. The answer is not drawn until then. */
export function Flashcard(props: FlashcardProps) {
  const { t } = useTranslation();
  const { word, direction, revealed, onReveal, speak } = props;
  const asksByTerm = direction === "termToMeaning" || word.meaning === null;
  const example = word.sentence ?? word.examples[0];
  // Room for a usual answer is kept from the start, so that revealing it moves nothing.
  const lines = [styles.lines, { minHeight: asksByTerm ? 112 : 156 }];

  return (
    <Card style={styles.card}>
      <View style={[styles.question, speak !== undefined && styles.belowSpeaker]}>
        {asksByTerm ? <Term {...props} /> : <Meaning {...props} />}
      </View>
      <Hairline />
      <View aria-live="polite" style={styles.answer}>
        {revealed ? (
          <Appear rise={SPACE.small} style={lines}>
            {asksByTerm ? <Meaning {...props} /> : <Term {...props} />}
            {word.partOfSpeech !== null && (
              <Text variant="italic" tone="muted" centered>
                {partOfSpeechLabel(t, word.partOfSpeech)}
              </Text>
            )}
            {example !== undefined && (
              <Text centered style={styles.example}>
                <Mentions text={example} word={word} />
              </Text>
            )}
          </Appear>
        ) : (
          <View aria-hidden style={lines}>
            <Text variant="italic" tone="muted" centered>
              {t("tutorial.flashcard.reveal")}
            </Text>
          </View>
        )}
      </View>
      {!revealed && (
        <Touchable
          aria-label={t("tutorial.flashcard.reveal")}
          onPress={onReveal}
          style={styles.cover}
        />
      )}
      {speak && (asksByTerm || revealed) && (
        <IconButton
          icon="speaker"
          tone="accent"
          label={t("word.speak")}
          onPress={() => speak(spokenText(word))}
          style={styles.speaker}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  question: {
    flexGrow: 1,
    justifyContent: "center",
    paddingTop: SPACE.wide,
    paddingBottom: SPACE.small,
    paddingHorizontal: SPACE.medium,
  },
  belowSpeaker: { paddingTop: TOUCH_TARGET },
  answer: { flexGrow: 1, justifyContent: "center", padding: SPACE.medium },
  lines: { justifyContent: "center", gap: 2 },
  example: { marginTop: SPACE.small },
  cover: { position: "absolute", inset: 0, borderRadius: RADIUS.card, outlineOffset: -3 },
  speaker: { position: "absolute", top: SPACE.tiny, right: SPACE.tiny },
});
