import type { StudyLanguage } from "@/domain/languages";
import { TEXT_LIMITS } from "@/domain/limits";

const ENDS_IN_TITLE =
  /(?:^|[^\p{L}'’])(?:Mrs?|Ms|Dra?|Prof|St|Mt|Sra?|Srta|Uds?|vs|pp?|págs?|[A-HJ-Z])\.\s*$/u;

/** A word where it stands in its sentence. `text` may be another form than the one printed. */
export interface Occurrence {
  text: string;
  reading?: string;
  sentence: string;
  index: number;
}

/** Splits text whose only line breaks are between paragraphs. */
export function splitSentences(text: string, lang: StudyLanguage): string[] {
  const segmenter = new Intl.Segmenter(lang, { granularity: "sentence" });
  return text
    .split("\n")
    .flatMap((paragraph) =>
      Array.from(segmenter.segment(paragraph), ({ segment }) =>
        ENDS_IN_TITLE.test(segment) ? segment : `${segment}\n`
      )
        .join("")
        // Unicode's rules leave an opening bracket with the full stop before it.
        .replace(/([「『（“‘《]+)\n/g, "\n$1")
        .split("\n")
    )
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** The word's sentence or, if that is too long to store, the part of it around the word. */
export function sentenceAround({ sentence, index }: Occurrence): string {
  if (sentence.length <= TEXT_LIMITS.sentence) {
    return sentence;
  }
  const room = TEXT_LIMITS.sentence - "……".length;
  const start = Math.max(0, Math.min(index - Math.floor(room * 0.4), sentence.length - room));
  const before = sentence.slice(start, index);
  const rest = sentence.slice(index, start + room);
  // A cut end loses its part of a word or, in text without spaces, any half of a character.
  return (
    (start > 0 ? `…${before.replace(/^\S{0,30} |^\p{Surrogate}/u, "")}` : before) +
    (start + room < sentence.length ? `${rest.replace(/ \S{0,30}$|\p{Surrogate}$/u, "")}…` : rest)
  );
}

/** Gives each piece of a sentence the index that it starts at. */
export function locate<Piece extends { text: string }>(
  pieces: Piece[]
): (Piece & { index: number })[] {
  let end = 0;
  return pieces.map((piece) => {
    end += piece.text.length;
    return { ...piece, index: end - piece.text.length };
  });
}
