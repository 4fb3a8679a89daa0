import type { Word } from "./records";
import { straightenApostrophes } from "./word-identity";

type SearchableWord = Pick<Word, "term" | "reading" | "meaning">;

const KATAKANA_OFFSET = 0x60;

export function toHiragana(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Drops case, accents, tones and kana type. Voicing marks stay: かき is not かぎ. */
function fold(text: string): string {
  return toHiragana(straightenApostrophes(text))
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim();
}

/** Also drops what divides syllables, so that nihao and ni3hao3 both meet nǐ hǎo. */
function foldTightly(text: string): string {
  return fold(text)
    .replace(/([aeiou](?:ng?|r)?)[1-5](?!\d)/g, "$1")
    .replace(/ |\b'\b/g, "");
}

/** What a word is found by. It starts with the term, so that terms can be searched by prefix. */
export function buildSearchKey(word: SearchableWord): string {
  const parts = [foldTightly(word.term), foldTightly(word.reading ?? ""), fold(word.meaning ?? "")];
  return parts.join("\n");
}

/** A search key matches when it contains either of these. */
export function searchNeedles(query: string): { tight: string; loose: string } {
  return { tight: foldTightly(query), loose: fold(query) };
}

export function searchWords<Item extends SearchableWord>(words: Item[], query: string): Item[] {
  const { tight, loose } = searchNeedles(query);
  if (loose === "") {
    return words;
  }
  return words.filter((word) => {
    const key = buildSearchKey(word);
    return key.includes(tight) || key.includes(loose);
  });
}

export function titleMatches(title: string, query: string): boolean {
  return fold(title).replaceAll(" ", "").includes(fold(query).replaceAll(" ", ""));
}
