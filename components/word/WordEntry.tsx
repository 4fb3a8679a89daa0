import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { TrackedWord } from "@/domain/enrichment";
import { useSettings } from "@/hooks/useStore";
import { useVoice } from "@/hooks/useVoice";

import { FillNotice } from "../note/FillNotice";
import { RowGroup } from "../ui/RowGroup";
import { ScreenScroll } from "../ui/ScreenScroll";
import { EntryFooter } from "./EntryFooter";
import { EntryPart } from "./EntryPart";
import { EntryText } from "./EntryText";
import { Examples } from "./Examples";
import { Headword } from "./Headword";
import { Mentions } from "./Mentions";
import { OtherMeanings } from "./OtherMeanings";

/** A word as a dictionary entry, any part of which can be edited where it stands. */
export function WordEntry({ word }: { word: TrackedWord }) {
  const { t } = useTranslation();
  const { nativeLang } = useSettings();
  const speak = useVoice(word.lang);
  const [editing, onEdit] = useState<string | null>(null);
  const entry = { word, editing, onEdit };
  const suggestion = word.progress?.suggestion?.meaning;
  const sentenceSource = word.editedAt.sentence ? "manual" : "scan";

  return (
    <ScreenScroll>
      <RowGroup>
        <Headword {...entry} speak={speak} />
        <EntryPart
          title={t("fields.meaning")}
          source={word.fieldSources.meaning ?? (suggestion ? "suggestion" : undefined)}
        >
          <EntryText
            {...entry}
            field="meaning"
            variant="lead"
            lang={nativeLang}
            placeholder={suggestion ?? t("word.addMeaning")}
          />
          <OtherMeanings word={word} onOpen={() => onEdit(null)} />
        </EntryPart>
        <Examples {...entry} />
      </RowGroup>
      <FillNotice words={[word]} />
      <RowGroup>
        <EntryPart title={t("fields.sentence")} source={word.sentence ? sentenceSource : undefined}>
          <EntryText
            {...entry}
            field="sentence"
            lang={word.lang}
            placeholder={t("word.addSentence")}
            render={(text) => <Mentions text={text} word={word} />}
          />
        </EntryPart>
        <EntryPart title={t("fields.memo")} source={word.memo ? "manual" : undefined}>
          <EntryText {...entry} field="memo" placeholder={t("word.addMemo")} />
        </EntryPart>
      </RowGroup>
      <EntryFooter word={word} hasVoice={speak !== null} onRefill={() => onEdit(null)} />
    </ScreenScroll>
  );
}
