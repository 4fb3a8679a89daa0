import Papa from "papaparse";

import type { StudyLanguage } from "../languages";
import { DETAIL_LABELS, detailCells, FORMULA_START } from "./own-columns";
import type { NewWord } from "./shelves";

export type ExportFormat = "csv" | "anki";

export interface ExportedNote {
  folder: string | null;
  title: string;
  lang: StudyLanguage;
  words: NewWord[];
}

export interface ExportedList {
  notes: ExportedNote[];
  emptyFolders: string[];
}

const WORD_LABELS = ["Term", ...DETAIL_LABELS, "Highlighted", "Language"];
const NO_WORD = WORD_LABELS.map(() => "");
// Without it, Excel reads a CSV file in the computer's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";

function writeCsv({ notes, emptyFolders }: ExportedList): string {
  const noteRows = notes.flatMap(({ folder, title, lang, words }) => {
    const wordRows = words.map((word) => [
      word.term,
      ...detailCells(word),
      word.highlighted ? "yes" : "",
      word.lang,
    ]);
    return (words.length > 0 ? wordRows : [NO_WORD]).map((cells) => [
      ...cells,
      title,
      lang,
      folder ?? "",
    ]);
  });
  const csv = Papa.unparse(
    {
      fields: [...WORD_LABELS, "Note", "Note language", "Folder"],
      data: noteRows.concat(emptyFolders.map((folder) => [...NO_WORD, "", "", folder])),
    },
    // A spreadsheet that splits at semicolons too would find a formula in a bare "x;=1+1".
    { escapeFormulae: FORMULA_START, quotes: (cell: string) => cell.includes(";") }
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  "\n": "<br>",
  "[": "&#91;",
  "{": "&#123;",
};

/** Also disarms what Anki would play as a sound or hide as a cloze. */
function toHtml(text: string): string {
  return text.replace(/[&<>\n]|\[(?=sound:)|\{(?=\{c\d)/g, (found) => ENTITIES[found] ?? found);
}

function cardBack({ reading, meaning, examples }: NewWord): string {
  return [
    toHtml(reading ?? ""),
    toHtml(meaning ?? ""),
    ...examples.map((example) => `<i>${toHtml(example)}</i>`),
  ]
    .filter(Boolean)
    .join("<br>");
}

/**
 * Anki matches columns to fields by name, so "Front" and "Back" make a whole Basic card with no
 * setting up. The other columns are there for richer note types.
 */
function writeAnki({ notes }: ExportedList): string {
  const labels = ["Front", "Back", ...DETAIL_LABELS, "Language", "Deck", "Tags"];
  const rows = notes.flatMap(({ folder, title, words }) =>
    words.map((word) => [
      toHtml(word.term),
      cardBack(word),
      ...detailCells(word).map(toHtml),
      word.lang,
      folder === null ? title : `${folder}::${title}`,
      word.highlighted ? "marked" : "",
    ])
  );
  return [
    "#separator:tab",
    "#html:true",
    `#columns:${labels.join("\t")}`,
    `#deck column:${labels.indexOf("Deck") + 1}`,
    `#tags column:${labels.indexOf("Tags") + 1}`,
    // Anki drops a line that starts with a bare "#" as a comment.
    Papa.unparse(rows, {
      delimiter: "\t",
      newline: "\n",
      quotes: (cell: string) => cell.startsWith("#"),
    }),
    "",
  ].join("\n");
}

export function writeList(list: ExportedList, format: ExportFormat): string {
  return format === "csv" ? writeCsv(list) : writeAnki(list);
}
