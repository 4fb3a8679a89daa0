import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import { SECOND } from "@/domain/clock";
import { creditsFor } from "@/domain/credits";
import { isWaiting, type TrackedWord } from "@/domain/enrichment";
import { googleTranslateLink, wordReferenceLink } from "@/domain/outside-links";
import { useWaitReason } from "@/hooks/useFillProgress";
import { useHasLasted } from "@/hooks/useHasLasted";
import { useSettings } from "@/hooks/useStore";
import { writeNotebook } from "@/store/workspace";

import { requestRefill, undoRefill } from "../note/word-actions";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";

interface EntryFooterProps {
  word: TrackedWord;
  hasVoice: boolean;
  onRefill: () => void;
}

/** Refill and what came of it, the outside dictionaries, and the small print. */
export function EntryFooter({ word, hasVoice, onRefill }: EntryFooterProps) {
  const { t } = useTranslation();
  const { nativeLang } = useSettings();
  const [beforeRefill, setBeforeRefill] = useState<TrackedWord | null>(null);
  const isFilling = useWaitReason([word]) === null && isWaiting(word);
  const lacksVoice = useHasLasted(SECOND) && !hasVoice;
  const silence = word.progress?.silence;
  const sources = creditsFor(word.lang, nativeLang).map(
    ({ name, licence }) => `${name} (${licence})`
  );

  async function startRefill() {
    onRefill();
    setBeforeRefill((await requestRefill([word])) ? word : null);
  }

  function undo(before: TrackedWord) {
    setBeforeRefill(null);
    return writeNotebook((transaction) => undoRefill(transaction, [before]));
  }

  return (
    <View style={styles.footer}>
      {beforeRefill?.term === word.term && word.enrichState === "done" && (
        <Notice
          icon="sparkle"
          message={t(`word.refillOutcomes.${silence ?? "refilled"}`)}
          action={
            !silence && (
              <Button
                kind="quiet"
                label={t("word.undoRefill")}
                onPress={() => undo(beforeRefill)}
              />
            )
          }
        />
      )}
      <Button
        kind="secondary"
        icon="sparkle"
        busy={isFilling}
        label={isFilling ? t("note.beingFilled") : t("word.refill")}
        onPress={startRefill}
      />
      <ButtonRow>
        <Button
          grow
          kind="secondary"
          icon="external"
          label={t("word.wordReference")}
          onPress={() => openBrowserAsync(wordReferenceLink(word, nativeLang))}
        />
        <Button
          grow
          kind="secondary"
          icon="external"
          label={t("word.googleTranslate")}
          onPress={() => openBrowserAsync(googleTranslateLink(word, nativeLang))}
        />
      </ButtonRow>
      {lacksVoice && (
        <Text variant="caption" tone="muted" centered>
          {t("word.noVoice", { language: t(`languages.${word.lang}`) })}
        </Text>
      )}
      <Text variant="caption" tone="muted" centered>
        {t("word.credits", { sources: sources.join(", ") })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.small },
});
