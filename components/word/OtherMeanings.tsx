import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";

import { changeWords } from "@/database/words";
import type { Sense } from "@/domain/dictionary";
import type { Word } from "@/domain/records";
import { otherSenses } from "@/domain/senses";
import { chooseSense, chosenField } from "@/domain/words";
import { useAppSelector, useSettings } from "@/hooks/useStore";
import { useDictionaryEntryQuery } from "@/store/views/server";

import { joinFacts } from "../library/summaries";
import { showMenu } from "../sheets/menu";
import { EntryLink } from "./EntryLink";
import { partOfSpeechLabel } from "./part-of-speech";
import { changeEntry } from "./save-edits";

/** The dictionary's other senses and readings of a word, when it has any and can be reached. */
export function OtherMeanings({ word, onOpen }: { word: Word; onOpen: () => void }) {
  const { t } = useTranslation();
  const { nativeLang } = useSettings();
  const isOnline = useAppSelector((state) => state.activity.isOnline);
  const { currentData: entry } = useDictionaryEntryQuery(
    isOnline ? { term: word.term, lang: word.lang, nativeLang } : skipToken
  );
  const senses = otherSenses(word, entry ?? null);
  const title = entry?.meaning ? t("word.otherMeanings") : t("word.otherReadings");

  function pick(sense: Sense) {
    return changeEntry(t("word.entryChanged"), word.id, [chosenField(sense)], (transaction) =>
      changeWords(transaction, [word.id], (current, now) => chooseSense(current, sense, now))
    );
  }

  function showSenses() {
    onOpen();
    showMenu(
      title,
      senses.map((sense) => ({
        title: sense[chosenField(sense)] ?? "",
        detail: joinFacts(
          sense.meaning !== null && sense.reading !== word.reading && sense.reading,
          partOfSpeechLabel(t, sense.partOfSpeech)
        ),
        onPress: () => pick(sense),
      }))
    );
  }

  return (
    senses.length > 0 && (
      <EntryLink icon="down" label={`${title} (${senses.length})`} onPress={showSenses} />
    )
  );
}
