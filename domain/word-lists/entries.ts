import type { StudyLanguage } from "../languages";
import { TEXT_LIMITS, type TextField } from "../limits";
import { cleanField, cutText, textProblem } from "../text";
import type { ColumnRole } from "./column-names";
import { splitFurigana, splitTerm } from "./furigana";
import { studyLanguageNamed } from "./guess-language";
import { isOwnExport, type ListedWord } from "./own-columns";
import { ONLY_KANA } from "./scripts";
import { hasText, type Row, type Table } from "./table";

type ListedField = Exclude<TextField, "baseForm">;

export type SkipReason =
  | { code: "heading" | "noTerm" | "unclosedQuote" | "extraCells" }
  | { code: "garbled" | "dateCell" | "spreadsheetError" | "unknownLanguage" }
  | { code: "tooLong"; field: ListedField; limit: number }
  | { code: "repeated"; firstLine: number }
  | { code: "inNote"; title: string };

/** A row that adds no word, as the preview lists it. */
export interface SkippedRow {
  line: number;
  excerpt: string;
  reason: SkipReason;
}

export interface ListEntry {
  line: number;
  /** Null in the row that stands for an empty note or folder. */
  word: ListedWord | null;
  lang: StudyLanguage | null;
  note: string | null;
  noteLang: StudyLanguage | null;
  folder: string | null;
}

const EXCERPT_LENGTH = 48;
const SPREADSHEET_ERROR = /^#(?:NAME\?|REF!|VALUE!|DIV\/0!|N\/A|ERROR!|¿NOMBRE\?)$/;
// The replacement character and private-use codes, which no font shows as what was written.
const GARBLED = /[\ufffd\ue000-\uf8ff]/;
const SECTION_HEADING = /^#+ |[:：]\s*$/;
const HIGHLIGHT_MARK = /(?:^|\s)marked(?:\s|$)|^(?:yes|y|true|1|x|s[ií]|是|はい|예|[*★⭐✓○])$/i;

/** The start of some cells, on one line. */
export function excerptOf(cells: string[]): string {
  const text = cells.filter(hasText).join(" · ").trim();
  const excerpt = cutText(text.slice(0, EXCERPT_LENGTH * 2), EXCERPT_LENGTH);
  return cleanField("term", excerpt === text ? text : `${excerpt.replace(/ ·$/, "")}…`);
}

export function lengthProblem(field: ListedField, text: string | null): SkipReason | undefined {
  const limit = TEXT_LIMITS[field];
  // A code point takes one or two units, so that most texts need no counting.
  const isTooLong =
    text !== null && text.length > limit && (text.length > limit * 2 || textProblem(field, text));
  return isTooLong ? { code: "tooLong", field, limit } : undefined;
}

function wordProblem(word: ListedWord): SkipReason | undefined {
  return (["term", "reading", "meaning", "partOfSpeech", "sentence", "memo"] as const)
    .map((field) => lengthProblem(field, word[field]))
    .concat(word.examples.map((example) => lengthProblem("examples", example)))
    .find(Boolean);
}

function rowProblem(row: Row, roles: ColumnRole[], isExact: boolean): SkipReason | undefined {
  const isRead = (column: number) => (roles[column] ?? "ignored") !== "ignored";
  const cells = isExact ? [] : row.cells.filter((_, column) => isRead(column));
  const code =
    row.flaw ||
    (row.dateColumns?.some(isRead) && "dateCell") ||
    (cells.some((cell) => GARBLED.test(cell)) && "garbled") ||
    (cells.some((cell) => SPREADSHEET_ERROR.test(cell.trim())) && "spreadsheetError");
  return code ? { code } : undefined;
}

/** The header again, as where two lists were joined, or a lone "# Food" or "Food:". */
function isHeadingAmongWords({ cells }: Row, labels: string[]): boolean {
  return (
    (labels.length > 1 && labels.every((label, column) => label === cells[column]?.trim())) ||
    (SECTION_HEADING.test(cells[0] ?? "") && !cells.slice(1).some(hasText))
  );
}

function withFuriganaApart(word: ListedWord): ListedWord {
  // Under "Kanji" and "Kana", a word that has no kanji fills the second cell only.
  if (word.term === "" && word.reading && ONLY_KANA.test(word.reading)) {
    return withFuriganaApart({ ...word, term: word.reading, reading: null });
  }
  const plain = (text: string) => splitFurigana(text).text;
  const { text: term, reading } = splitTerm(word.term);
  return {
    ...word,
    term,
    reading: word.reading ? (splitFurigana(word.reading).reading ?? word.reading) : reading,
    meaning: word.meaning && plain(word.meaning),
    sentence: word.sentence && plain(word.sentence),
    examples: word.examples.map(plain),
  };
}

function toEntry(row: Row, roles: ColumnRole[], isExact: boolean): ListEntry | SkipReason {
  const textOf = (role: ColumnRole, field: ListedField) => {
    const cell = row.cells[roles.indexOf(role)];
    return (cell && cleanField(field, cell)) || null;
  };
  const written: ListedWord = {
    term: textOf("term", "term") ?? "",
    reading: textOf("reading", "reading"),
    meaning: textOf("meaning", "meaning"),
    partOfSpeech: textOf("partOfSpeech", "partOfSpeech"),
    examples: row.cells
      .filter((_, column) => roles[column] === "example")
      .map((cell) => cleanField("examples", cell))
      .filter(hasText),
    sentence: textOf("sentence", "sentence"),
    memo: textOf("memo", "memo"),
    highlighted: HIGHLIGHT_MARK.test(textOf("highlighted", "term") ?? ""),
  };
  const word = isExact ? written : withFuriganaApart(written);

  // Anki nests decks to any depth: the outermost is the folder, and the rest name the note.
  const decks = textOf("deck", "title")?.split("::").filter(hasText) ?? [];
  const folder = textOf("folder", "name") ?? (decks.length > 1 ? decks.shift()?.trim() : null);
  const note = textOf("note", "title") ?? decks.map((deck) => deck.trim()).join(" · ");
  const [lang, noteLang] = [textOf("language", "term"), textOf("noteLanguage", "term")].map(
    (name) => (name === null ? null : studyLanguageNamed(name))
  );
  if (lang === undefined || noteLang === undefined) {
    return { code: "unknownLanguage" };
  }
  const place = { line: row.line, lang, noteLang, note: note || null, folder: folder ?? null };
  if (word.term === "") {
    const namesPlaceOnly = (note || folder) && !Object.values(word).flat().some(Boolean);
    return namesPlaceOnly ? { ...place, word: null } : { code: "noTerm" };
  }
  return wordProblem(word) ?? { ...place, word };
}

/** Every row comes out once: as an entry, or as skipped with its reason. No text is ever cut. */
export function readEntries(table: Table, roles: ColumnRole[]) {
  const entries: ListEntry[] = [];
  const skipped: SkippedRow[] = [];
  const isExact = isOwnExport(table.labels);
  table.rows.forEach((row, index) => {
    const result: ListEntry | SkipReason =
      index < table.headingRows || isHeadingAmongWords(row, table.labels)
        ? { code: "heading" }
        : (rowProblem(row, roles, isExact) ?? toEntry(row, roles, isExact));
    if ("code" in result) {
      skipped.push({ line: row.line, excerpt: excerptOf(row.cells), reason: result });
    } else {
      entries.push(result);
    }
  });
  return { entries, skipped };
}
