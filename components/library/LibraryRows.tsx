import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { FolderSummary, NoteSummary } from "@/database/library";

import { showMenu } from "../sheets/menu";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { showFolderMenu } from "./folder-actions";
import { noteMenuItems, openNote } from "./note-actions";
import { describe } from "./summaries";

type LibraryItem = FolderSummary | NoteSummary;

function LibraryRow({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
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

/** A titled card of folders or notes, or nothing when there are none. */
export function LibraryRows({ title, items }: { title: string; items: LibraryItem[] }) {
  return (
    items.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {items.map((item) => (
            <LibraryRow key={item.id} item={item} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
