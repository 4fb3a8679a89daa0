import { useTranslation } from "react-i18next";

import type { TestNote } from "@/database/test-stock";

import { joinFacts } from "../library/summaries";
import { openSheet } from "../sheets/open-sheet";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { NotesSheet } from "./NotesSheet";

/** More notes than this are counted instead of named. */
const MOST_NAMED = 3;

interface NotesSectionProps {
  notes: TestNote[];
  /** None stands for all. */
  chosen: TestNote[];
  onChange: (ids: string[]) => void;
}

export function NotesSection({ notes, chosen, onChange }: NotesSectionProps) {
  const { t } = useTranslation();
  const names =
    chosen.length > MOST_NAMED
      ? t("counts.notes", { count: chosen.length })
      : joinFacts(...chosen.map((note) => note.title));
  const ids = chosen.map((note) => note.id);

  return (
    <Section title={t("library.notes")}>
      <Card>
        <Row
          icon="note"
          title={names || t("practice.allNotes")}
          value={t("practice.change")}
          onPress={() =>
            openSheet((close) => (
              <NotesSheet notes={notes} initialIds={ids} onChange={onChange} onClose={close} />
            ))
          }
        />
      </Card>
    </Section>
  );
}
