import { useState } from "react";
import { useTranslation } from "react-i18next";

import { restoreFolder } from "@/database/folders";
import { restoreNote } from "@/database/notes";
import type { DeletedItem } from "@/database/recently-deleted";
import { DAY, systemClock } from "@/domain/clock";
import { LIMITS } from "@/domain/limits";
import { showToast } from "@/services/device/toast";
import { writeNotebook } from "@/store/workspace";

import { pickNote } from "../library/NotePicker";
import { joinFacts } from "../library/summaries";
import { restoreToNote } from "../note/placing";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";

const KIND_ICONS = { folder: "folder", note: "note", word: "edit" } as const;

export function DeletedRow({ item }: { item: DeletedItem }) {
  const { t } = useTranslation();
  const [now] = useState(systemClock.now);
  const daysGone = Math.max(0, Math.floor((now - Date.parse(item.deletedAt)) / DAY));
  const contents = {
    folder: t("counts.notes", { count: item.count }),
    note: t("counts.words", { count: item.count }),
    word: item.noteTitle,
  };

  async function restore() {
    if (item.kind === "word") {
      const preset = { lang: item.lang ?? undefined };
      const noteId = item.noteId ?? (await pickNote(t("deleted.restoreTo"), { preset }))?.id;
      return noteId && restoreToNote(noteId, [item]);
    }
    const bringBack = item.kind === "folder" ? restoreFolder : restoreNote;
    const result = await writeNotebook((transaction) => bringBack(transaction, item.id));
    return result !== null && showToast(t("deleted.restored", { name: item.label }));
  }

  return (
    <Row
      strong
      icon={KIND_ICONS[item.kind]}
      title={item.label}
      lang={item.lang ?? undefined}
      detail={joinFacts(
        contents[item.kind],
        t("deleted.daysLeft", { count: Math.max(1, LIMITS.daysInRecentlyDeleted - daysGone) })
      )}
      accessory={
        <Button
          kind="quiet"
          label={t("deleted.restore")}
          aria-label={t("deleted.restoreItem", { name: item.label })}
          onPress={restore}
        />
      }
    />
  );
}
