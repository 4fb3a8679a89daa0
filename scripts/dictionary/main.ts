import { existsSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants } from "node:zlib";

import { loadSpellingList } from "@/server/dictionary/spanish/spelling-list";
import { tablePath, type WordTables } from "@/server/dictionary/word-tables";

import { readApertium } from "./apertium";
import { readEdict } from "./edict";
import { englishToSpanish, rankTranslations } from "./english-to-spanish";
import { japaneseTables } from "./japanese";
import type { Rows } from "./rows";
import { spanishToEnglish } from "./spanish-to-english";
import { borrowFromSynonyms } from "./synonyms";
import { readWikDict } from "./wikdict";

const SOURCES = {
  edict: "edict.utf8",
  wikDict: "eng-spa.tei",
  apertium: "apertium-eng-spa.eng-spa.dix",
};

function writeTable<Name extends keyof WordTables>(name: Name, rows: Rows<Name>) {
  // The sort is stable, so the rows of one headword keep their rank.
  const text = rows
    .map(([headword, row]) => ({
      key: Buffer.from(`${headword}\t`),
      line: `${headword}\t${JSON.stringify(row)}\n`,
    }))
    .sort((first, second) => first.key.compare(second.key))
    .map(({ line }) => line)
    .join("");
  const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
  writeFileSync(tablePath(name), brotliCompressSync(text, { params }));
  console.log(`${name}: ${rows.length} rows, ${statSync(tablePath(name)).size} bytes`);
}

async function main() {
  const folder = path.resolve(process.env.INIT_CWD ?? ".", process.argv[2] ?? "");
  const source = (file: string) => path.join(folder, file);
  const missing = Object.values(SOURCES).filter((file) => !existsSync(source(file)));
  if (missing.length > 0) {
    console.error(`${folder} lacks ${missing.join(", ")}. See docs/dictionary.md.`);
    process.exitCode = 1;
    return;
  }

  const apertium = readApertium(source(SOURCES.apertium));
  const spellingList = await loadSpellingList();
  const entries = borrowFromSynonyms(readWikDict(source(SOURCES.wikDict)), apertium)
    .map((entry) => rankTranslations(entry, apertium, spellingList))
    .filter(({ translations }) => translations.length > 0);
  writeTable("en-es", englishToSpanish(entries));
  writeTable("es-en", spanishToEnglish(entries, apertium));

  const { words, spellings } = await japaneseTables(readEdict(source(SOURCES.edict)));
  writeTable("ja-en", words);
  writeTable("ja-kana", spellings);
}

void main();
