import { isStopWord } from "@/domain/stop-words";
import { straightenApostrophes } from "@/domain/word-identity";
import { isOrdinaryWord } from "@/server/dictionary/look-up";
import type { Occurrence } from "./sentences";

type Language = "en" | "es";

const UNSPACED_RUN = /[!-~\p{Script=Latin}]+/gu;
const ADDRESS =
  /:\/\/|\bwww\.|@\w|\w\.(?:com|org|net|edu|gov|info|io|app|co|uk|es|mx|jp|cn)\b|\w\.[a-z]{2,}\//i;
const DOTTED_LETTERS = /(?<!\p{L})(?:(?:\p{L}\.){2,}|(?:pp|págs?)\.)/gu;
const WORD = /[\p{Script=Latin}\p{N}]+(?:['-][\p{Script=Latin}\p{N}]+)*/gu;
const NUMBER = /\p{N}|^(?=[IVX]{2})X{0,3}(?:IX|IV|V?I{0,3})$/u;
const ONE_LETTER_WORDS = { en: "aAI", es: "aeouyAEOUY" };
/** What comes before a word that would have a capital even if it were no name. */
const OPENING = /[!?…:"“‘'«¿¡—–•([] ?$/;

interface PrintedWord extends Occurrence {
  /** It has a capital that its place in the sentence does not explain. */
  looksLikeName: boolean;
}

/** Each word's first occurrence, in lower case unless the page or the dictionary shows a name. */
export function latinWords(sentences: string[], lang: Language): Promise<Occurrence[]> {
  const uses = new Map<string, [PrintedWord, ...PrintedWord[]]>();
  for (const word of sentences.flatMap((sentence) => printedWords(sentence, lang))) {
    const key = word.text.toLowerCase();
    const earlier = uses.get(key);
    if (earlier) {
      earlier.push(word);
    } else {
      uses.set(key, [word]);
    }
  }
  return Promise.all(
    Array.from(uses, async ([lowerCase, words]) => ({
      ...words[0],
      text: await spellingOf(lowerCase, words, lang),
    }))
  );
}

function printedWords(sentence: string, lang: Language): PrintedWord[] {
  const blank = (text: string) => " ".repeat(text.length);
  const prose = straightenApostrophes(sentence)
    .replace(UNSPACED_RUN, (run) => (ADDRESS.test(run) ? blank(run) : run))
    .replace(DOTTED_LETTERS, blank);
  const words = Array.from(prose.matchAll(WORD), ({ 0: text, index }) => ({
    text,
    index,
    sentence,
  })).filter(
    ({ text }) => !NUMBER.test(text) && (text.length > 1 || ONE_LETTER_WORDS[lang].includes(text))
  );
  const isHeading = words.every(({ text }) => /^\p{Lu}/u.test(text) || isStopWord(text, lang));
  return words.map((word, position) => ({
    ...word,
    looksLikeName:
      !isHeading &&
      position > 0 &&
      !OPENING.test(prose.slice(Math.max(0, word.index - 2), word.index)) &&
      !isShouted(word.text),
  }));
}

/** In capitals, and longer than the likes of US and WHO. */
function isShouted(text: string): boolean {
  return text.length > 3 && text === text.toUpperCase();
}

async function spellingOf(
  lowerCase: string,
  uses: [PrintedWord, ...PrintedWord[]],
  lang: Language
): Promise<string> {
  const capitalised = lowerCase.charAt(0).toUpperCase() + lowerCase.slice(1);
  if (lang === "en" && /^i(?:'|$)/.test(lowerCase)) {
    return capitalised;
  }
  if (isStopWord(lowerCase, lang) || uses.some(({ text }) => text === lowerCase)) {
    return lowerCase;
  }
  const name = uses.find(({ looksLikeName }) => looksLikeName);
  if (name) {
    return name.text;
  }
  if (await isOrdinaryWord(lowerCase, lang)) {
    return lowerCase;
  }
  const [{ text, sentence }] = uses;
  return isShouted(text) && isShouted(sentence) ? capitalised : text;
}
