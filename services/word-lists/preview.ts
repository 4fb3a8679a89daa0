import type { Notebook } from "@/database/notebook";
import { previewImport } from "@/database/word-lists";
import type { StudyLanguage } from "@/domain/languages";
import { TEXT_LIMITS } from "@/domain/limits";
import type { AccountSettings, Note } from "@/domain/records";
import { cleanField, cutText } from "@/domain/text";
import { guessColumns, type Column } from "@/domain/word-lists/columns";
import { readEntries, type SkippedRow } from "@/domain/word-lists/entries";
import { guessLanguage } from "@/domain/word-lists/guess-language";
import type { Destination } from "@/domain/word-lists/plan";
import { ListRefusal } from "@/domain/word-lists/refusal";
import type { TableChoices } from "@/domain/word-lists/table";

import type { NamedList } from "./open-file";

/** What the learner has settled in the preview. Whatever is missing is guessed. */
export interface ImportChoices extends TableChoices {
  list?: NamedList;
  columns?: Column[];
  /** The one note for all the words. Without it, they go to a new note or to those the list names. */
  note?: Pick<Note, "id" | "title" | "lang">;
  title?: string;
  lang?: StudyLanguage;
}

export type ListPreview = Awaited<ReturnType<typeof previewList>>;

/** A workbook's first sheet may be a cover page. */
function likelyList(lists: NamedList[]): NamedList | undefined {
  return lists.find(({ content }) => (content[1]?.length ?? 0) > 1) ?? lists[0];
}

function isDuplicate({ reason }: SkippedRow): boolean {
  return reason.code === "repeated" || reason.code === "inNote";
}

/** All that an import would do with these choices. It writes nothing. */
export async function previewList(
  notebook: Notebook,
  { nativeLang, studyLang }: AccountSettings,
  lists: NamedList[],
  choices: ImportChoices
) {
  const list = choices.list ?? likelyList(lists);
  if (!list) {
    throw new ListRefusal("empty");
  }
  const { readTable } = await import("./formats");
  const table = readTable(list.content, choices);
  const chosenLang = choices.note?.lang ?? choices.lang;
  const columns = choices.columns ?? guessColumns(table, { lang: chosenLang, nativeLang });
  const lang = chosenLang ?? guessLanguage(columns, studyLang);
  const title = cutText(cleanField("title", choices.title ?? list.name), TEXT_LIMITS.title);
  const destination: Destination = choices.note
    ? { noteId: choices.note.id, lang }
    : { title, lang };

  const { entries, skipped } = readEntries(
    table,
    columns.map(({ role }) => role)
  );
  const plan = await notebook.read((reader) => previewImport(reader, entries, destination));
  const leftOut = skipped
    .slice(table.headingRows)
    .concat(plan.skipped)
    .sort((one, other) => one.line - other.line);
  return {
    lists,
    choices,
    list,
    table,
    columns,
    title,
    entries,
    destination,
    plan,
    duplicates: leftOut.filter(isDuplicate),
    unusable: leftOut.filter((row) => !isDuplicate(row)),
  };
}
