import { usesLatinScript, type StudyLanguage } from "@/domain/languages";
import { cleanText } from "@/domain/text";
import { isOrdinaryWord } from "@/server/dictionary/look-up";
import { withoutFurigana } from "./furigana";
import { replaceEach } from "./replace-each";

// Ligatures, radicals that look like kanji, wide letters and narrow kana. NFKC on the whole text
// would also turn Chinese and Japanese punctuation into ASCII.
const VARIANT_FORMS = /[ſﬀ-ﬆ⼀-⿕０-９Ａ-Ｚａ-ｚ｡-ﾟ]+/g;
const DIVIDED_WORD = /(?<![\p{L}-])(\p{L}[\p{L}-]*(?<!-))-\n(\p{L}+)/gu;
const WIDE = String.raw`[\p{Script=Han}\u3000-\u30ff\uff00-\uffef]`;
const SPACE_BY_WIDE = new RegExp(`(?<=${WIDE}) | (?=${WIDE})`, "gu");

/** Spanish hyphenates only whole adjectives and nouns, while many of its syllables are words. */
const SHORTEST_COMPOUND_PART = { en: 1, es: 6 };

/** Undoes what typesetting did to a text, leaving one line for each paragraph. */
export async function unwrap(text: string, lang: StudyLanguage): Promise<string> {
  const plain = cleanText(text.replace(/\u00ad(?=[\r\n])|[‐‑]/g, "-"))
    .replace(VARIANT_FORMS, (forms) => forms.normalize("NFKC"))
    .replace(/[^\S\n]+/g, " ")
    .replace(/ ?\n ?/g, "\n");
  if (usesLatinScript(lang)) {
    return joinLines(await mendDividedWords(plain, lang));
  }
  return joinLines(lang === "ja" ? await withoutFurigana(plain) : plain).replace(SPACE_BY_WIDE, "");
}

function joinLines(text: string): string {
  return text.replace(/\n+/g, (breaks) => (breaks.length > 1 ? "\n" : " "));
}

function mendDividedWords(text: string, lang: "en" | "es"): Promise<string> {
  return replaceEach(text, DIVIDED_WORD, async ([, head = "", tail = ""]) =>
    (await isCompound(head, tail, lang)) ? `${head}-${tail}` : head + tail
  );
}

async function isCompound(head: string, tail: string, lang: "en" | "es"): Promise<boolean> {
  if (/^\p{Lu}\p{Ll}/u.test(tail)) {
    return true;
  }
  return (
    Math.min(head.length, tail.length) >= SHORTEST_COMPOUND_PART[lang] &&
    !(await isOrdinaryWord(head + tail, lang)) &&
    (await isOrdinaryWord(head.slice(head.lastIndexOf("-") + 1), lang)) &&
    isOrdinaryWord(tail, lang)
  );
}
