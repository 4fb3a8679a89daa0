import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MIN_ROWS_FOR_SEARCH } from "@/constants/layout";
import type { NoteDraft } from "@/database/notes";
import type { Note } from "@/domain/records";
import { titleMatches } from "@/domain/search";
import { useLibraryQuery } from "@/store/views/notebook";

import { openSheet } from "../sheets/open-sheet";
import { Sheet } from "../sheets/Sheet";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SearchField } from "../ui/SearchField";
import { askForNewNote } from "./NewNoteSheet";
import { describe, joinFacts } from "./summaries";

export type PickedNote = Pick<Note, "id" | "title" | "lang">;

interface NotePickerProps {
  title: string;
  exceptId?: string;
  onClose: (answer?: PickedNote | "new") => void;
}

function NotePicker({ title, exceptId, onClose }: NotePickerProps) {
  const { t } = useTranslation();
  const { folders = [], notes = [] } = useLibraryQuery().data ?? {};
  const [query, setQuery] = useState("");

  return (
    <Sheet title={title} onClose={onClose}>
      {notes.length >= MIN_ROWS_FOR_SEARCH && (
        <SearchField label={t("library.searchNotes")} value={query} onChangeText={setQuery} />
      )}
      <RowGroup>
        <Row
          icon="plus"
          tone="accent"
          title={t("library.newNote")}
          onPress={() => onClose("new")}
        />
        {notes
          .filter((note) => note.id !== exceptId && titleMatches(note.title, query))
          .map((note) => (
            <Row
              key={note.id}
              icon="note"
              title={note.title}
              detail={joinFacts(
                folders.find(({ id }) => id === note.folderId)?.name,
                describe(t, note)
              )}
              onPress={() => onClose(note)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

/** Asks for an existing note or a new one. `preset` fills the form of a new one. */
export async function pickNote(
  title: string,
  { exceptId, preset }: { exceptId?: string; preset?: Partial<NoteDraft> } = {}
): Promise<PickedNote | undefined> {
  const answer = await openSheet<PickedNote | "new">((close) => (
    <NotePicker title={title} exceptId={exceptId} onClose={close} />
  ));
  return answer === "new" ? askForNewNote(preset) : answer;
}
