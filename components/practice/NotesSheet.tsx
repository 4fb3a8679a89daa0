import { useDeferredValue, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { MIN_ROWS_FOR_SEARCH } from "@/constants/layout";
import type { TestNote } from "@/database/test-stock";
import { titleMatches } from "@/domain/search";

import { describe, joinFacts } from "../library/summaries";
import { Sheet } from "../sheets/Sheet";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SearchField } from "../ui/SearchField";

const ROWS_IN_VIEW = 12;

interface NoteChoiceProps {
  note: TestNote;
  checked: boolean;
  onToggle: (id: string) => void;
}

/** A component of its own, so that a tick draws one row again and not all hundred. */
function NoteChoice({ note, checked, onToggle }: NoteChoiceProps) {
  const { t } = useTranslation();
  return (
    <Row
      role="checkbox"
      title={note.title}
      detail={joinFacts(note.folderName, describe(t, note))}
      checked={checked}
      onPress={() => onToggle(note.id)}
    />
  );
}

interface NotesSheetProps {
  notes: TestNote[];
  /** None stands for all. */
  initialIds: string[];
  /** Hears of each tick, so that no way of closing the sheet loses one. */
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function NotesSheet({ notes, initialIds, onChange, onClose }: NotesSheetProps) {
  const { t } = useTranslation();
  const [ids, setIds] = useState(initialIds);
  const [query, setQuery] = useState("");
  // The rows in view are drawn first, and the rest behind the opening sheet.
  const drawn = useDeferredValue(notes, notes.slice(0, ROWS_IN_VIEW));
  useEffect(() => onChange(ids), [ids, onChange]);

  function toggle(id: string) {
    setIds((ticked) =>
      ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]
    );
  }

  return (
    <Sheet
      title={t("practice.chooseNotes")}
      action={<Button kind="quiet" label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      {notes.length >= MIN_ROWS_FOR_SEARCH && (
        <SearchField label={t("library.searchNotes")} value={query} onChangeText={setQuery} />
      )}
      <RowGroup role="group" aria-label={t("library.notes")}>
        <Row
          strong
          role="checkbox"
          title={t("practice.allNotes")}
          checked={ids.length === 0}
          onPress={() => setIds([])}
        />
        {drawn
          .filter((note) => titleMatches(note.title, query))
          .map((note) => (
            <NoteChoice
              key={note.id}
              note={note}
              checked={ids.includes(note.id)}
              onToggle={toggle}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
