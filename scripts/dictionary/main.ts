import { statSync, writeFileSync } from "node:fs";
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

const USAGE = `Usage: npm run dictionary -- spanish eng-spa.tei apertium-eng-spa.eng-spa.dix
       npm run dictionary -- japanese edict.utf8`;

function writeTable<Name extends keyof WordTables>(name: Name, rows: Rows<Name>) {
  if (rows.length === 0) {
    throw new Error(`The source gave no rows for ${name}, so the table was left as it is.`);
  }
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

async function writeSpanishTables(wikDictFile: string, apertiumFile: string) {
  const apertium = readApertium(apertiumFile);
  const spellingList = await loadSpellingList();
  const entries = borrowFromSynonyms(readWikDict(wikDictFile), apertium)
    .map((entry) => rankTranslations(entry, apertium, spellingList))
    .filter(({ translations }) => translations.length > 0);
  writeTable("en-es", englishToSpanish(entries));
  writeTable("es-en", spanishToEnglish(entries, apertium));
}

async function writeJapaneseTables(edictFile: string) {
  const { words, spellings } = await japaneseTables(readEdict(edictFile));
  writeTable("ja-en", words);
  writeTable("ja-kana", spellings);
}

async function main() {
  const [language, ...files] = process.argv.slice(2);
  const [first, second] = files.map((file) => path.resolve(process.env.INIT_CWD ?? ".", file));
  if (language === "spanish" && first && second) {
    await writeSpanishTables(first, second);
  } else if (language === "japanese" && first) {
    await writeJapaneseTables(first);
  } else {
    throw new Error(USAGE);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
