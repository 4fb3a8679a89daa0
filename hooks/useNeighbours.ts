import { skipToken } from "@reduxjs/toolkit/query";

import { idsOf } from "@/database/placement";
import { arrangeWords, WHOLE_NOTE } from "@/domain/note-view";
import type { Word } from "@/domain/records";
import { useNotePageQuery, useWordIdsQuery } from "@/store/views/notebook";

import { useAppSelector } from "./useStore";

/** A word's place in the list that it was opened from, or else in its whole note. */
export function useNeighbours(word: Word) {
  const browsed = useAppSelector((state) => state.browsing.wordIds);
  const sort = useAppSelector((state) => state.preferences.wordSort);
  const isBrowsed = browsed.includes(word.id);
  const { data: page } = useNotePageQuery(isBrowsed ? skipToken : word.noteId);
  const { data: stillInNote = browsed } = useWordIdsQuery(word.noteId);

  const wholeNote = page ? arrangeWords(page.words, page.note.lang, { ...WHOLE_NOTE, sort }) : [];
  const present = new Set(stillInNote);
  const ids = isBrowsed ? browsed.filter((id) => present.has(id)) : idsOf(wholeNote);
  const index = ids.indexOf(word.id);

  return index < 0
    ? null
    : {
        position: index + 1,
        total: ids.length,
        previousId: ids[index - 1],
        nextId: ids[index + 1],
      };
}
