import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createNote, type NoteDraft } from "@/database/notes";
import { STUDY_LANGUAGES } from "@/domain/languages";
import type { Note } from "@/domain/records";
import { useSettings } from "@/hooks/useStore";
import { writeNotebook } from "@/store/workspace";

import { NameSheet } from "../sheets/NameSheet";
import { openSheet } from "../sheets/open-sheet";
import { ChipChoice } from "../ui/ChipChoice";

function NewNoteSheet({
  preset,
  onClose,
}: {
  preset: Partial<NoteDraft>;
  onClose: (note?: Note) => void;
}) {
  const { t } = useTranslation();
  const { studyLang } = useSettings();
  const [lang, setLang] = useState(preset.lang ?? studyLang);

  async function create(title: string) {
    const draft = { title, lang, folderId: preset.folderId ?? null };
    const note = await writeNotebook((transaction) => createNote(transaction, draft));
    if (note) {
      onClose(note);
    }
  }

  return (
    <NameSheet
      title={t("library.newNote")}
      field="title"
      initial={preset.title}
      action={t("common.create")}
      onSubmit={create}
      onClose={onClose}
    >
      <ChipChoice
        label={t("library.noteLanguage")}
        values={STUDY_LANGUAGES}
        value={lang}
        labelOf={(language) => t(`languages.${language}`)}
        onChange={setLang}
      />
    </NameSheet>
  );
}

/** Asks for a title and a language, and resolves with the note once it is saved. */
export function askForNewNote(preset: Partial<NoteDraft> = {}) {
  return openSheet<Note>((close) => <NewNoteSheet preset={preset} onClose={close} />);
}
