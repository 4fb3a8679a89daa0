import { router, useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { idsOf } from "@/database/placement";
import type { NotePage } from "@/database/words";
import { arrangeWords } from "@/domain/note-view";
import { useDismissKey } from "@/hooks/useDismissKey";
import { useFillProgress } from "@/hooks/useFillProgress";
import { useNoteView } from "@/hooks/useNoteView";
import { useSelection } from "@/hooks/useSelection";

import { noteMenuItems } from "../library/note-actions";
import { joinFacts } from "../library/summaries";
import { showMenu } from "../sheets/menu";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { goBack, Screen } from "../ui/Screen";
import { Tip } from "../ui/Tip";
import { Tray } from "../ui/Tray";
import { EmptyNote } from "./EmptyNote";
import { FillNotice } from "./FillNotice";
import { NoMatches } from "./NoMatches";
import { NoteToolbar } from "./NoteToolbar";
import { QuickAdd } from "./QuickAdd";
import { SelectionTray } from "./SelectionTray";
import { waysToAdd } from "./ways-to-add";
import { WordList } from "./WordList";

/** From this many words on, selecting many is worth a tip. */
const MANY_WORDS = 5;

export function OpenNote({ note, words, startsAdding }: NotePage & { startsAdding: boolean }) {
  const { t } = useTranslation();
  const view = useNoteView();
  const selection = useSelection();
  const progress = useFillProgress(words);
  const [isAdding, setIsAdding] = useState(startsAdding && words.length === 0);
  useDismissKey(useIsFocused() && selection.ids ? selection.end : null);

  const hasWords = words.length > 0;
  const shown = arrangeWords(words, note.lang, view.arrangement);
  const selected = shown.filter((word) => selection.ids?.has(word.id));
  const isAllSelected = selected.length === shown.length;
  const ways = waysToAdd(t, note.id, () => {
    view.showAll();
    setIsAdding(true);
  });

  function showNoteMenu() {
    showMenu(note.title, [
      hasWords && { icon: "select", title: t("note.select"), onPress: () => selection.select([]) },
      ...noteMenuItems(note, words.length, goBack),
    ]);
  }

  const selectingHeader = {
    title: t("note.selected", { count: selected.length }),
    subtitle: note.title,
    leading: <IconButton icon="close" label={t("note.endSelection")} onPress={selection.end} />,
    actions: (
      <Button
        kind="quiet"
        label={isAllSelected ? t("common.selectNone") : t("common.selectAll")}
        onPress={() => selection.select(isAllSelected ? [] : idsOf(shown))}
      />
    ),
  };
  const usualHeader = {
    title: note.title,
    subtitle: progress
      ? t("filling.progress", progress)
      : joinFacts(t(`languages.${note.lang}`), t("counts.words", { count: words.length })),
    actions: (
      <>
        {hasWords && (
          <IconButton
            icon={view.isSearching ? "close" : "search"}
            label={view.isSearching ? t("note.closeSearch") : t("note.search")}
            onPress={() => view.setQuery(view.isSearching ? null : "")}
          />
        )}
        <IconButton icon="more" label={t("note.options")} onPress={showNoteMenu} />
      </>
    ),
  };

  return (
    <Screen avoidsKeyboard {...(selection.ids ? selectingHeader : usualHeader)}>
      {hasWords && !isAdding && (
        <Tip inset names={words.length < MANY_WORDS ? ["swipe"] : ["swipe", "select"]} />
      )}
      {hasWords ? (
        <NoteToolbar words={words} view={view} />
      ) : (
        <EmptyNote ways={isAdding ? [] : ways} />
      )}
      {hasWords && shown.length === 0 && <NoMatches view={view} />}
      {shown.length > 0 && (
        <WordList
          note={note}
          words={shown}
          arrangement={view.arrangement}
          hide={view.hide}
          selection={selection}
        />
      )}
      {selection.ids && <SelectionTray note={note} words={selected} onActed={selection.end} />}
      {!selection.ids && isAdding && <QuickAdd note={note} onClose={() => setIsAdding(false)} />}
      {!selection.ids && !isAdding && hasWords && (
        <>
          <FillNotice inset words={words} dismissible={view.arrangement.filter !== "unenriched"} />
          <Tray>
            <Button
              grow
              kind="secondary"
              icon="plus"
              label={t("note.add")}
              onPress={() => showMenu(t("note.add"), ways)}
            />
            <Button
              grow
              icon="cards"
              label={t("note.test")}
              onPress={() =>
                router.navigate({ pathname: "/practice/setup", params: { noteId: note.id } })
              }
            />
          </Tray>
        </>
      )}
    </Screen>
  );
}
