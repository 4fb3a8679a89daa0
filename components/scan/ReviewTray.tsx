import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { setScanNote } from "@/database/scans";
import { selectedWords, type Scan, type ScanReview } from "@/domain/scan-review";
import { useTargetNote } from "@/hooks/scan/useTargetNote";
import { useTask } from "@/hooks/useTask";
import { useLibraryQuery } from "@/store/views/notebook";
import { writeNotebook } from "@/store/workspace";

import { askForNewNote } from "../library/NewNoteSheet";
import { pickNote } from "../library/NotePicker";
import { addToNote } from "../note/placing";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Tray } from "../ui/Tray";
import { discardScan } from "./scan-actions";

/** Where the selected words go, and the button that sends them there. */
export function ReviewTray({ scan, review }: { scan: Scan; review: ScanReview }) {
  const { t } = useTranslation();
  const note = useTargetNote(scan.noteId);
  const library = useLibraryQuery();
  const isFirstNote = library.data?.notes.length === 0;
  const invitation = t(isFirstNote ? "library.newNote" : "placing.chooseNote");
  const { lang, selected } = review;

  async function chooseNote() {
    const picked = await (isFirstNote
      ? askForNewNote({ lang, title: t("library.firstNoteTitle") })
      : pickNote(t("placing.chooseNote"), { preset: { lang } }));
    if (picked) {
      await writeNotebook((transaction) => setScanNote(transaction, scan.id, picked.id));
    }
    return picked;
  }

  const [add, isAdding] = useTask(async () => {
    const target = note ?? (await chooseNote());
    const result = target && (await addToNote(target.id, selectedWords(review)));
    if (target && result) {
      router.dismissTo(`/note/${target.id}`);
      // The scan stays while it holds words that the note had no room for.
      if (result.overflow.length === 0) {
        await discardScan(scan);
      }
    }
  });

  if (library.isLoading) {
    return null;
  }
  return (
    <Tray stacked>
      <Row
        icon="note"
        title={note ? t("scan.into", { title: note.title }) : invitation}
        titleLines={1}
        value=""
        onPress={chooseNote}
      />
      <Button
        label={t("scan.add", { count: selected.length })}
        disabled={selected.length === 0}
        busy={isAdding}
        onPress={add}
      />
    </Tray>
  );
}
