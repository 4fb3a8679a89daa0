import { readFileSync } from "node:fs";
import path from "node:path";
import Papa from "papaparse";
import type { EnrichedItem, EnrichmentRequest } from "@/domain/enrichment-reply";
import { STUDY_LANGUAGES, type MeaningLanguage, type StudyLanguage } from "@/domain/languages";
import { identityKey } from "@/domain/word-identity";
import { createControlledAi, type ControlledAi } from "./controlled";

type Column = "term" | "reading" | "partOfSpeech" | "firstExample" | "secondExample";
type Row = Record<Column, string> & Partial<Record<MeaningLanguage, string>>;

function readEntries(lang: StudyLanguage): [string, Row][] {
  const table = readFileSync(path.join(__dirname, "entries", `${lang}.tsv`), "utf8");
  const { data } = Papa.parse<Row>(table, { delimiter: "\t", header: true, skipEmptyLines: true });
  return data.map((row) => [identityKey({ term: row.term, lang }), row]);
}

function toItem({ term, nativeLang }: EnrichmentRequest, row: Row | undefined): EnrichedItem {
  return {
    term,
    reading: row?.reading ?? null,
    partOfSpeech: row?.partOfSpeech ?? null,
    meaning: row?.[nativeLang] ?? null,
    examples: row ? [row.firstExample, row.secondExample] : [],
  };
}

/**
 * Holds model-written entries for the words of the sample pages. It has nothing to add for any
 * other word, so no placeholder text ever lands in a notebook.
 */
export function createStandInAi(): ControlledAi {
  const entries = new Map(STUDY_LANGUAGES.flatMap(readEntries));
  return createControlledAi("stand-in", async (requests) =>
    requests.map((request) => toItem(request, entries.get(identityKey(request))))
  );
}
