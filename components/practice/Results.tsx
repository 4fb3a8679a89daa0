import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/layout";
import { startReview } from "@/database/test-sessions";
import type { TestProgress } from "@/domain/test-session";
import { useHasLasted } from "@/hooks/useHasLasted";
import { useSettings } from "@/hooks/useStore";
import { useTask } from "@/hooks/useTask";
import { writeNotebook } from "@/store/workspace";

import { openWord } from "../note/word-actions";
import { Appear } from "../ui/Appear";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScreenScroll } from "../ui/ScreenScroll";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { Tray } from "../ui/Tray";
import { Score } from "./Score";

/** The buttons appear where the answers were, and must not catch the second of two quick taps. */
const DOUBLE_TAP = 400;

interface ResultsProps {
  test: TestProgress;
  onOpen: (testId: string) => void;
  onDone: () => void;
}

export function Results({ test, onOpen, onDone }: ResultsProps) {
  const { t } = useTranslation();
  const { nativeLang } = useSettings();
  const isNew = !useHasLasted(DOUBLE_TAP);
  const hasMissed = test.missed.length > 0;

  const [review] = useTask(async () => {
    const testId = await writeNotebook((transaction) => startReview(transaction, test));
    if (testId) {
      onOpen(testId);
    }
  });

  return (
    <>
      <ScreenScroll>
        <Appear rise={SPACE.medium} style={!hasMissed && styles.alone}>
          <Score knew={test.knewCount} total={test.answerCount} />
        </Appear>
        {hasMissed && (
          <Section title={t("practice.missedWords")}>
            <RowGroup role="group" aria-label={t("practice.missedWords")}>
              {test.missed.map(({ id, term, lang, meaning }) => (
                <Row
                  key={id}
                  strong
                  title={term}
                  lang={lang}
                  detail={
                    meaning === null ? (
                      t("note.noMeaning")
                    ) : (
                      <Text variant="detail" tone="muted" lang={nativeLang}>
                        {meaning}
                      </Text>
                    )
                  }
                  value=""
                  onPress={() => openWord(id, test.missed)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScreenScroll>
      <Tray>
        <Button
          grow
          kind={hasMissed ? "secondary" : "primary"}
          label={t("common.done")}
          disabled={isNew}
          onPress={onDone}
        />
        {hasMissed && (
          <Button grow label={t("practice.review")} disabled={isNew} onPress={review} />
        )}
      </Tray>
    </>
  );
}

const styles = StyleSheet.create({
  alone: { flexGrow: 1, justifyContent: "center" },
});
