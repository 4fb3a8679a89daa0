import { useTranslation } from "react-i18next";

import type { TestResult } from "@/domain/records";

import { Button } from "../ui/Button";

interface AnswerButtonsProps {
  /** A card is answered only once it is revealed. */
  disabled: boolean;
  onAnswer: (result: TestResult) => unknown;
}

/** Missed and Knew it, for a `Tray` or a `ButtonRow`. */
export function AnswerButtons({ disabled, onAnswer }: AnswerButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        grow
        kind="secondary"
        icon="close"
        label={t("tutorial.flashcard.missed")}
        disabled={disabled}
        onPress={() => onAnswer("missed")}
      />
      <Button
        grow
        icon="check"
        label={t("tutorial.flashcard.knew")}
        disabled={disabled}
        onPress={() => onAnswer("knew")}
      />
    </>
  );
}
