import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { TestNote } from "@/database/test-stock";
import { titleMatches } from "@/domain/search";

import { describe, joinFacts } from "../library/summaries";
import { Sheet } from "../sheets/Sheet";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SearchField } from "../ui/SearchField";

const FEW_NOTES = 8;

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

  function select(next: string[]) {
    setIds(next);
    onChange(next);
  }

  function toggle(id: string) {
    select(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  }

  return (
    <Sheet title={t("practice.chooseNotes")} onClose={onClose}>
      {notes.length > FEW_NOTES && (
        <SearchField label={t("library.searchNotes")} value={query} onChangeText={setQuery} />
      )}
      <RowGroup role="group" aria-label={t("library.notes")}>
        <Row
          strong
          role="checkbox"
          title={t("practice.allNotes")}
          checked={ids.length === 0}
          onPress={() => select([])}
        />
        {notes
          .filter((note) => titleMatches(note.title, query))
          .map((note) => (
            <Row
              key={note.id}
              role="checkbox"
              title={note.title}
              detail={joinFacts(note.folderName, describe(t, note))}
              checked={ids.includes(note.id)}
              onPress={() => toggle(note.id)}
            />
          ))}
      </RowGroup>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
