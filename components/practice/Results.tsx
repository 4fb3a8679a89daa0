import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/layout";
import { startReview } from "@/database/test-sessions";
import type { TestProgress } from "@/domain/test-session";
import { useHasLasted } from "@/hooks/useHasLasted";
import { useAppDispatch, useSettings } from "@/hooks/useStore";
import { useTask } from "@/hooks/useTask";
import { listBrowsed } from "@/store/browsing";
import { writeNotebook } from "@/store/workspace";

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
  const dispatch = useAppDispatch();
  const { nativeLang } = useSettings();
  const isNew = !useHasLasted(DOUBLE_TAP);
  const hasMissed = test.missed.length > 0;

  const [review] = useTask(async () => {
    const testId = await writeNotebook((transaction) => startReview(transaction, test));
    if (testId) {
      onOpen(testId);
    }
  });

  function openWord(id: string) {
    dispatch(listBrowsed(test.missed.map((word) => word.id)));
    router.navigate({ pathname: "/word/[id]", params: { id } });
  }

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
                  onPress={() => openWord(id)}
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
