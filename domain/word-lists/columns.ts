import { STUDY_LANGUAGES, usesLatinScript } from "../languages";
import type { MeaningLanguage, StudyLanguage } from "../languages";
import { LIMITS } from "../limits";
import { isPartOfSpeech } from "../parts-of-speech";
import { languageNamed, roleNamed, type ColumnRole } from "./column-names";
import { splitFurigana } from "./furigana";
import {
  HAS_HAN_OR_KANA,
  HAS_IPA,
  isShapedLikePinyin,
  ONLY_KANA,
  ONLY_LATIN,
  ONLY_STUDY_SCRIPTS,
  SURELY_PINYIN,
} from "./scripts";
import { hasText, mostOf, sampleOf, type Table } from "./table";

export interface Column {
  label: string;
  /** The first of its cells that hold text. */
  values: string[];
  role: ColumnRole;
}

export interface LanguageHints {
  /** The language of the words, when the learner has chosen it or a note. */
  lang?: StudyLanguage;
  nativeLang: MeaningLanguage;
}

// Row numbers, and the levels of the CEFR, JLPT and HSK.
const NUMBERING = /^(?:\d+[.)]?|[ABC][12]|N[1-5]|HSK ?\d)$/;
const SHORT_PART_OF_SPEECH = /^(?:n|v|vt|vi|adj|adv|prep|pron|conj|n?[mf])\.?$|^.{1,3}[词詞]$/i;
const SENTENCE_END = /[.!?。！？]["”»」]?$/;

function capacityOf(role: ColumnRole): number {
  return role === "example" ? LIMITS.examplesPerWord : 1;
}

function mostMatch({ values }: Column, pattern: RegExp): boolean {
  return mostOf(values, (value) => pattern.test(value));
}

function holdsReadings(column: Column, terms: Column): boolean {
  if (!mostMatch(terms, HAS_HAN_OR_KANA)) {
    return mostMatch(column, HAS_IPA) || mostMatch(column, /^\/.+\/$/);
  }
  return (
    mostOf(column.values, (value) => ONLY_KANA.test(splitFurigana(value).reading ?? value)) ||
    (mostOf(column.values, isShapedLikePinyin) &&
      column.values.some((value) => SURELY_PINYIN.test(value)))
  );
}

function holdsPartsOfSpeech({ values }: Column): boolean {
  return mostOf(
    values,
    (value) => isPartOfSpeech(value.toLowerCase()) || SHORT_PART_OF_SPEECH.test(value)
  );
}

/** Japanese textbooks list the kana first, then the kanji, then the meaning. */
function kanjiBesideKana(columns: Column[]): Column | undefined {
  const japanese = columns.slice(0, 3).filter((column) => mostMatch(column, HAS_HAN_OR_KANA));
  const [first, second] = japanese;
  const kanaLead = first && mostMatch(first, ONLY_KANA) && columns.length > 2;
  return kanaLead && japanese.length === 2 && second && !mostMatch(second, SENTENCE_END)
    ? second
    : undefined;
}

function getTermPattern(lang: StudyLanguage | undefined): RegExp {
  if (lang === undefined) {
    return ONLY_STUDY_SCRIPTS;
  }
  return usesLatinScript(lang) ? ONLY_LATIN : HAS_HAN_OR_KANA;
}

/** The column headed by the language being learnt, or written in its script, or else the first. */
function findTermColumn(
  columns: Column[],
  { lang, nativeLang }: LanguageHints
): Column | undefined {
  const learnt = lang ? [lang] : STUDY_LANGUAGES.filter((language) => language !== nativeLang);
  return (
    columns.find(({ label }) => learnt.some((language) => language === languageNamed(label))) ??
    kanjiBesideKana(columns) ??
    columns.slice(0, 2).find((column) => mostMatch(column, getTermPattern(lang))) ??
    columns[0]
  );
}

function unassignedColumns({ rows, headingRows, labels }: Table): Column[] {
  const body = rows.slice(headingRows).filter((row) => !row.flaw);
  const width = body.reduce((most, row) => Math.max(most, row.cells.length), labels.length || 1);
  function* valuesAt(index: number) {
    for (const { cells } of body) {
      if (hasText(cells[index] ?? "")) {
        yield (cells[index] ?? "").trim().normalize("NFC");
      }
    }
  }
  return Array.from({ length: width }, (_, index) => ({
    label: labels[index] ?? "",
    values: sampleOf(valuesAt(index)),
    role: "ignored",
  }));
}

/** Says what each column holds: by what Anki declares, then by its name, then by its cells. */
export function guessColumns(table: Table, hints: LanguageHints): Column[] {
  const columns = unassignedColumns(table);
  const settled = new Set<Column>();
  const holding = (role: ColumnRole) => columns.filter((column) => column.role === role);
  const open = () => columns.filter((column) => !settled.has(column) && column.values.length > 0);
  const assign = (column: Column | undefined, role: ColumnRole) => {
    const hasRoom = role === "ignored" || holding(role).length < capacityOf(role);
    if (column && !settled.has(column) && hasRoom) {
      settled.add(Object.assign(column, { role }));
    }
  };

  table.declaredRoles?.forEach((role, index) => assign(columns[index], role));

  const named = columns
    .flatMap((column) =>
      [roleNamed(column.label) ?? []].flat().map((name) => ({ column, ...name }))
    )
    .sort((one, other) => one.rank - other.rank);
  const hasFolders = named.some(({ role }) => role === "folder");
  for (const { column, role, rank } of named) {
    // Beside "Folder", "Note" is where the word is kept. Alone, it is a remark.
    assign(column, role === "note" && rank > 0 && !hasFolders ? "memo" : role);
    assign(column, "ignored");
  }

  const worded = () => open().filter((column) => !mostMatch(column, NUMBERING));
  assign(findTermColumn(worded(), hints) ?? open()[0] ?? columns[0], "term");
  const [terms] = holding("term");
  const unnamed = () => worded().filter(({ label }) => label === "");
  if (terms) {
    const isOneLine = (column: Column) => !mostMatch(column, /\n/);
    const readings = unnamed().find((column) => isOneLine(column) && holdsReadings(column, terms));
    assign(readings, "reading");
    assign(unnamed().length > 1 ? unnamed().find(holdsPartsOfSpeech) : undefined, "partOfSpeech");
    const translations = open().find(({ label }) => languageNamed(label));
    // Numbers after the terms are their meanings ("diez, 10"); before them, they count the rows.
    const numbers = open().find((column) => columns.indexOf(column) > columns.indexOf(terms));
    assign(translations ?? unnamed()[0] ?? (numbers?.label ? undefined : numbers), "meaning");
    assign(named.length < 2 ? worded()[0] : undefined, "meaning");
    unnamed()
      .filter((column) => mostMatch(column, SENTENCE_END))
      .slice(0, table.declaredRoles ? 1 : undefined)
      .forEach((column) => assign(column, "example"));
    // An Anki note may have dozens of fields, most of them of no use outside its cards.
    assign(table.declaredRoles ? undefined : unnamed()[0], "memo");
  }
  return columns;
}

/** Gives a column a role, which the column that had it gives up in exchange for this one's. */
export function withRole(columns: Column[], index: number, role: ColumnRole): Column[] {
  const holders = columns.filter((column, at) => at !== index && column.role === role);
  const displaced = role === "ignored" ? undefined : holders[capacityOf(role) - 1];
  const vacated = columns[index]?.role ?? "ignored";
  return columns.map((column, at) => {
    if (at === index) {
      return { ...column, role };
    }
    return column === displaced ? { ...column, role: vacated } : column;
  });
}
