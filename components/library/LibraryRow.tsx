import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { FolderSummary, NoteSummary } from "@/database/library";
import type { WordMatch } from "@/database/search";

import { openWord } from "../note/word-actions";
import { showMenu } from "../sheets/menu";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { showFolderMenu } from "./folder-actions";
import { noteMenuItems, openNote } from "./note-actions";
import { describe, joinFacts } from "./summaries";

export type LibraryItem = FolderSummary | NoteSummary | WordMatch;

export function LibraryRow({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();

  if ("term" in item) {
    return (
      <Row
        strong
        title={item.term}
        lang={item.lang}
        detail={joinFacts(item.reading, item.meaning)}
        value={item.noteTitle}
        onPress={() => openWord(item.id, [])}
      />
    );
  }

  const isNote = "title" in item;
  const name = isNote ? item.title : item.name;
  return (
    <Row
      strong
      icon={isNote ? "note" : "folder"}
      title={name}
      detail={describe(t, item)}
      onPress={() => (isNote ? openNote(item.id) : router.navigate(`/folder/${item.id}`))}
      accessory={
        <IconButton
          icon="more"
          tone="muted"
          label={t("common.optionsFor", { name })}
          onPress={() =>
            isNote ? showMenu(name, noteMenuItems(item, item.wordCount)) : showFolderMenu(item)
          }
        />
      }
    />
  );
}
