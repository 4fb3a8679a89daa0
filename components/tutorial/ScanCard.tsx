import { useState } from "react";
import { useTranslation } from "react-i18next";

import { tap } from "@/services/device/haptics";

import { CardFrame, type CardProps } from "./CardFrame";
import { LanguageChoices } from "./LanguageChoices";
import { SampleCamera } from "./SampleCamera";

type Step = "shoot" | "toggle" | "chosen" | "none";

export function ScanCard({ lesson, onTried }: CardProps) {
  const { t } = useTranslation();
  const lang = lesson.studyLang;
  const [reached, setReached] = useState({ lang, step: "shoot" as Step });
  if (reached.lang !== lang) {
    setReached({ lang, step: "shoot" });
  }

  function shoot() {
    tap();
    setReached({ lang, step: "toggle" });
    onTried();
  }

  function select(terms: string[]) {
    lesson.select(terms);
    setReached({ lang, step: terms.length > 0 ? "chosen" : "none" });
  }

  return (
    <CardFrame
      card="scan"
      hint={t(`tutorial.scan.hints.${reached.step}`)}
      isPraise={reached.step === "chosen"}
      aside={<LanguageChoices lesson={lesson} />}
      showsFoot={reached.step !== "shoot"}
    >
      <SampleCamera
        key={lang}
        lang={lang}
        isScanned={reached.step !== "shoot"}
        selected={lesson.selected}
        onShutter={shoot}
        onSelect={select}
      />
    </CardFrame>
  );
}
