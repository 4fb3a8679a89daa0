import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { MeaningLanguage } from "@/domain/languages";
import type { Word } from "@/domain/records";
import { editWord } from "@/domain/words";

import { joinFacts } from "../library/summaries";
import { Sheet } from "../sheets/Sheet";
import { Card } from "../ui/Card";
import { EntryPart } from "../word/EntryPart";
import { TextEditor } from "../word/TextEditor";

interface MeaningSheetProps {
  word: Word;
  lang: MeaningLanguage;
  onChange: (meaning: string) => void;
  onClose: () => void;
}

/** The meaning of a sample word, open for correction. Its source turns to "Yours" as one types. */
export function MeaningSheet({ word, lang, onChange, onClose }: MeaningSheetProps) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(word);

  async function save(meaning: string) {
    setEdited(editWord(edited, { meaning }, Date.now()));
    onChange(meaning);
    return null;
  }

  return (
    <Sheet title={joinFacts(word.term, word.reading)} onClose={onClose}>
      <Card>
        <EntryPart title={t("fields.meaning")} source={edited.fieldSources.meaning}>
          <TextEditor
            field="meaning"
            label={t("fields.meaning")}
            lang={lang}
            initial={word.meaning ?? ""}
            onSave={save}
            onDone={onClose}
          />
        </EntryPart>
      </Card>
    </Sheet>
  );
}
