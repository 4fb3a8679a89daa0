import type { StudyLanguage } from "@/domain/languages";
import { LIMITS } from "@/domain/limits";
import type { ScanToken } from "@/domain/scan";
import { textProblem } from "@/domain/text";
import { identityKey } from "@/domain/word-identity";
import { chineseWords } from "./chinese-words";
import { japaneseWords } from "./japanese-words";
import { latinWords } from "./latin-words";
import { sentenceAround, splitSentences, type Occurrence } from "./sentences";
import { unwrap } from "./unwrap";

/** The words of a page. One line break is a wrapped line, and a blank line ends a paragraph. */
export async function tokenise(text: string, lang: StudyLanguage): Promise<ScanToken[]> {
  const sentences = splitSentences(await unwrap(text, lang), lang);
  return toTokens(await wordsOf(sentences, lang), lang);
}

async function wordsOf(sentences: string[], lang: StudyLanguage): Promise<Occurrence[]> {
  if (lang === "ja") {
    return (await Promise.all(sentences.map(japaneseWords))).flat();
  }
  return lang === "zh" ? chineseWords(sentences) : latinWords(sentences, lang);
}

/** Keeps the first occurrence of each word that can be saved, up to the limit for a page. */
export function toTokens(words: Occurrence[], lang: StudyLanguage): ScanToken[] {
  const tokens = new Map<string, ScanToken>();
  for (const word of words) {
    const { text, reading } = word;
    const key = identityKey({ term: text, lang });
    if (tokens.size < LIMITS.tokensPerPage && !tokens.has(key) && !textProblem("term", text)) {
      tokens.set(key, { text, ...(reading && { reading }), sentence: sentenceAround(word) });
    }
  }
  return [...tokens.values()];
}
