import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { SECOND, systemClock } from "@/domain/clock";
import { SPEECH_RATE } from "@/domain/limits";
import { useHasLasted } from "@/hooks/useHasLasted";
import { useSettings } from "@/hooks/useStore";
import { useVoice } from "@/hooks/useVoice";

import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Slider } from "../ui/Slider";
import { saveSettings } from "./save-settings";

/** Keys and screen readers report no end of a slide, so a rate counts once it has rested. */
const REST = 250;

export function SpeechSection() {
  const { t } = useTranslation();
  const { speechRate, studyLang } = useSettings();
  const speak = useVoice(studyLang);
  const lacksVoice = useHasLasted(SECOND) && !speak;
  const [unsaved, setUnsaved] = useState<number | null>(null);
  if (unsaved === speechRate) {
    setUnsaved(null);
  }
  const rate = unsaved ?? speechRate;
  const rateText = t("settings.rate", { rate });
  const speakSample = () => speak?.(t("settings.sample", { lng: studyLang }), rate);

  const settle = useEffectEvent(async () => {
    speakSample();
    if ((await saveSettings({ speechRate: rate })) === null) {
      setUnsaved(null);
    }
  });
  useEffect(
    () => (unsaved === null ? undefined : systemClock.after(REST, () => void settle())),
    [unsaved]
  );

  return (
    <Section title={t("settings.speechRate")}>
      <Card>
        <Row
          title={rateText}
          detail={lacksVoice && t("settings.noVoice", { language: t(`languages.${studyLang}`) })}
          accessory={
            <IconButton
              icon="speaker"
              tone="accent"
              label={t("settings.playSample")}
              disabled={!speak}
              onPress={speakSample}
            />
          }
        />
        <Slider
          label={t("settings.speechRate")}
          value={rate}
          valueText={rateText}
          least={SPEECH_RATE.slowest}
          most={SPEECH_RATE.fastest}
          step={0.1}
          onChange={setUnsaved}
        />
      </Card>
    </Section>
  );
}
