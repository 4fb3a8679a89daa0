import { useState } from "react";
import { useTranslation } from "react-i18next";

import { startTest } from "@/database/test-sessions";
import {
  countMatches,
  TEST_DIRECTIONS,
  TEST_LENGTH,
  TEST_SOURCES,
  type TestDirection,
  type TestSource,
} from "@/domain/test-session";
import { useTask } from "@/hooks/useTask";
import type { TestSetup } from "@/store/views/tests";
import { writeNotebook } from "@/store/workspace";

import { joinFacts } from "../library/summaries";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { ScreenScroll } from "../ui/ScreenScroll";
import { Section } from "../ui/Section";
import { Slider } from "../ui/Slider";
import { NotesSection } from "./NotesSection";
import { OptionSection } from "./OptionSection";
import { StartTray } from "./StartTray";

interface SetupFormProps extends TestSetup {
  /** The note that is chosen at first. Without one, all are. */
  noteId?: string;
  onOpen: (testId: string) => void;
}

export function SetupForm({ notes, latest, noteId, onOpen }: SetupFormProps) {
  const { t } = useTranslation();
  const [chosenIds, setChosenIds] = useState(noteId ? [noteId] : []);
  const [direction, setDirection] = useState<TestDirection>("termToMeaning");
  const [source, setSource] = useState<TestSource>("all");
  const [length, setLength] = useState<number>(TEST_LENGTH.usual);
  const chosen = notes.filter((note) => chosenIds.includes(note.id));
  const tested = chosen.length > 0 ? chosen : notes;
  const lengthText = t("practice.upTo", { length });

  const [start] = useTask(async () => {
    const plan = { noteIds: tested.map((note) => note.id), direction, source, length };
    const testId = await writeNotebook((transaction) => startTest(transaction, plan));
    if (testId) {
      onOpen(testId);
    }
  });

  function describeSource(option: TestSource) {
    const count = countMatches(tested, direction, option);
    const leftOut = countMatches(tested, "termToMeaning", option) - count;
    return {
      title: t(`practice.sources.${option}`),
      detail: joinFacts(
        t("counts.words", { count }),
        leftOut > 0 && t("practice.leftOut", { count: leftOut })
      ),
    };
  }

  return (
    <>
      <ScreenScroll>
        {latest && latest.remaining.length > 0 && (
          <Notice
            icon="cards"
            message={t("practice.unfinished", { count: latest.remaining.length })}
            action={
              <Button
                kind="quiet"
                label={t("practice.resume")}
                onPress={() => onOpen(latest.session.id)}
              />
            }
          />
        )}
        <NotesSection notes={notes} chosen={chosen} onChange={setChosenIds} />
        <OptionSection
          title={t("practice.direction")}
          values={TEST_DIRECTIONS}
          value={direction}
          lookOf={(option) => ({ title: t(`practice.directions.${option}`) })}
          onChange={setDirection}
        />
        <OptionSection
          title={t("library.words")}
          values={TEST_SOURCES}
          value={source}
          lookOf={describeSource}
          onChange={setSource}
        />
        <Section title={t("practice.length")}>
          <Card>
            <Row title={lengthText} />
            <Slider
              label={t("practice.length")}
              value={length}
              valueText={lengthText}
              least={TEST_LENGTH.shortest}
              most={TEST_LENGTH.longest}
              step={1}
              onChange={setLength}
            />
          </Card>
        </Section>
      </ScreenScroll>
      <StartTray
        cardCount={Math.min(length, countMatches(tested, direction, source))}
        onStart={start}
      />
    </>
  );
}
