import type { LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { hasLongMeanings, type HideMode, type NoteView } from "@/domain/note-view";
import type { Note } from "@/domain/records";
import type { WordSummary } from "@/domain/word-summary";
import { usePeek } from "@/hooks/usePeek";
import type { Selection } from "@/hooks/useSelection";
import { useAppDispatch, useAppSelector, useSettings } from "@/hooks/useStore";
import { tap } from "@/services/device/haptics";
import { browsingChanged } from "@/store/browsing";

import { CardList } from "../ui/CardList";
import { openWord, removeWords, retryEnrichment, toggleHighlight } from "./word-actions";
import { WordRow, wordRowHeight } from "./WordRow";

interface WordListProps {
  note: Note;
  words: WordSummary[];
  arrangement: NoteView;
  hide: HideMode;
  selection: Selection;
}

const deleteWord = (word: WordSummary) => removeWords([word]);
const retryWord = (word: WordSummary) => retryEnrichment([word]);

export function WordList({ note, words, arrangement, hide, selection }: WordListProps) {
  const { t } = useTranslation();
  const { nativeLang } = useSettings();
  const list = useRef<LegendListRef>(null);
  const dispatch = useAppDispatch();
  const addedId = useAppSelector((state) => state.browsing.addedId);
  const addedIndex = words.findIndex(({ id }) => id === addedId);
  const [peekedId, peek] = usePeek();
  const [meaningLines] = useState(() =>
    note.lang === nativeLang || hasLongMeanings(words) ? 2 : 1
  );

  useEffect(() => {
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [arrangement.filter, arrangement.sort, arrangement.query]);

  useEffect(() => {
    if (addedIndex >= 0) {
      void list.current?.scrollToIndex({ index: addedIndex, animated: false });
      dispatch(browsingChanged({ addedId: null }));
    }
  }, [addedIndex, dispatch]);

  const getHideMode = (word: WordSummary) => (`${hide} ${word.id}` === peekedId ? "off" : hide);

  function handleRowPress(word: WordSummary) {
    if (selection.ids) {
      selection.toggle(word.id);
    } else if (getHideMode(word) === "off") {
      // A closure over `words` would change this handler, and re-render every row, on each write.
      openWord(word.id, list.current?.getState().data ?? []);
    } else {
      peek(`${hide} ${word.id}`);
    }
  }

  function toggleSelection(word: WordSummary) {
    tap();
    selection.toggle(word.id);
  }

  return (
    <CardList
      ref={list}
      label={t("library.words")}
      items={words}
      getFixedItemSize={() => wordRowHeight(meaningLines)}
      renderRow={(word) => (
        <WordRow
          word={word}
          hide={getHideMode(word)}
          meaningLanguage={nativeLang}
          meaningLines={meaningLines}
          selected={selection.ids?.has(word.id)}
          onPress={handleRowPress}
          onLongPress={toggleSelection}
          onHighlight={toggleHighlight}
          onDelete={deleteWord}
          onRetry={retryWord}
        />
      )}
    />
  );
}
