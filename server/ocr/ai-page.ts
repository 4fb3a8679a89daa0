import Joi from "joi";
import { STUDY_LANGUAGES, usesLatinScript, type StudyLanguage } from "@/domain/languages";
import { TEXT_LIMITS } from "@/domain/limits";
import type { ScanLanguage, ScanResult } from "@/domain/scan";
import { cleanField, cutText } from "@/domain/text";
import type { Occurrence } from "@/server/tokens/sentences";
import { tokenise, toTokens } from "@/server/tokens/tokenise";

interface Sentence {
  text: string;
  words: { text: string; reading: string }[];
}

const anyText = Joi.string().allow("");
const pageRule = Joi.object<{ lang: StudyLanguage; sentences: Sentence[] }>({
  lang: Joi.valid(...STUDY_LANGUAGES),
  sentences: Joi.array().items({
    text: anyText,
    words: Joi.array().items({ text: anyText, reading: anyText }),
  }),
}).prefs({ presence: "required", allowUnknown: true });

const HAN_OR_KANA = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

function segmentedWords({ text: written, words }: Sentence): Occurrence[] {
  const sentence = cleanField("sentence", written);
  return words
    .filter((word) => HAN_OR_KANA.test(word.text))
    .map((word) => ({
      text: cleanField("term", word.text).replaceAll(" ", ""),
      reading: cutText(cleanField("reading", word.reading), TEXT_LIMITS.reading),
      sentence,
      // A dictionary form shares only its stem with the printed word.
      index: Math.max(0, sentence.indexOf(word.text.slice(0, -1) || word.text)),
    }));
}

/**
 * The words in a model's reading of a page, or null if it is malformed or empty. A model that
 * declines to copy a book can only say so with an empty list, so that never means a blank page.
 */
export async function toScanResult(
  reply: unknown,
  chosen: ScanLanguage
): Promise<ScanResult | null> {
  const page = pageRule.validate(reply);
  if (page.error) {
    return null;
  }
  const { sentences } = page.value;
  const lang = chosen === "auto" ? page.value.lang : chosen;
  const segmented = usesLatinScript(lang) ? [] : toTokens(sentences.flatMap(segmentedWords), lang);
  const paragraphs = sentences.map((sentence) => sentence.text).join("\n\n");
  const tokens = segmented.length > 0 ? segmented : await tokenise(paragraphs, lang);
  return tokens.length > 0 ? { lang, tokens, reader: "ai", hardToRead: false } : null;
}
