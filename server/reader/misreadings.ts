import { usesLatinScript } from "@/domain/languages";
import type { ScanToken } from "@/domain/scan";
import { isOrdinaryWord } from "@/server/dictionary/look-up";
import { replaceEach } from "@/server/tokens/replace-each";
import { tokenise } from "@/server/tokens/tokenise";
import type { PageText } from "./messages";

/** The words of a page as read, after mending the mistakes that Tesseract is known for. */
export async function tokensOfPage({ text, lang, hardToRead }: PageText): Promise<ScanToken[]> {
  if (!usesLatinScript(lang)) {
    return tokenise(text, lang);
  }
  const spelt =
    lang === "es" ? await replaceEach(text, /\p{L}{4,}/gu, ([word]) => restoreMarks(word)) : text;
  const tokens = await tokenise(restoreFullStops(spelt), lang);
  if (!hardToRead) {
    return tokens;
  }
  // On such a page, what the dictionary lacks is far more often a misreading than a rare word.
  const isKnown = await Promise.all(tokens.map((token) => isOrdinaryWord(token.text, lang)));
  return tokens.filter((_, index) => isKnown[index]);
}

/** A full stop that ends a line is often read as a comma. The capital after it gives it away. */
function restoreFullStops(text: string): string {
  const lines = text.split("\n").filter(Boolean);
  const isVerse = lines.filter((line) => /^\p{Lu}/u.test(line)).length > lines.length * 0.75;
  const lowerCaseWords = new Set(text.match(/(?<!\p{L})\p{Ll}+/gu));
  return isVerse
    ? text
    : text.replace(/,(?=\n(\p{Lu}\p{Ll}+))/gu, (comma, word: string) =>
        lowerCaseWords.has(word.toLowerCase()) ? "." : comma
      );
}

/** The Spanish model has no ü, and in small print it takes the accent of í for a dot. */
async function restoreMarks(word: string): Promise<string> {
  const withDiaeresis = word.replace(/(?<=g)[iuíú]{1,2}(?=[eéií])/, "ü");
  // A name is unknown to the dictionary as it stands, so it gets no accent on that evidence.
  const withAccent = /^\p{Ll}/u.test(word)
    ? Array.from(
        word.matchAll(/i/g),
        ({ index }) => `${word.slice(0, index)}í${word.slice(index + 1)}`
      )
    : [];
  for (const spelling of new Set([word, withDiaeresis, ...withAccent])) {
    if (await isOrdinaryWord(spelling, "es")) {
      return spelling;
    }
  }
  return word;
}
