import { HAN, HAS_IPA, HAS_KANA, HAS_TONE, KANA, ONLY_KANA, TONE_MARKS } from "./scripts";

// Anki puts a space before each annotated run: `お 茶[ちゃ]`. The bounds keep the search linear.
const BASE = ` ?([${HAN}][${HAN}${KANA}]{0,30})`;
const IN_SQUARE_BRACKETS = new RegExp(String.raw`${BASE}\[([^\[\]]{1,60})\]`, "gu");
const AFTER_WHOLE_TERM = new RegExp(`^${BASE} ?[(（【]([^()（）【】]{2,60})[)）】]$`, "u");
const BEFORE_TRANSCRIPTION = /^([^[/]*[^[/ ]) ?(\[[^\]]+\]|\/[^/]+\/)$/;
const PINYIN_LETTERS = new RegExp(`^[a-zü${TONE_MARKS}1-5' ]+$`, "iu");

/** Textbooks also put grammar in brackets: 元気[な], 勉強(する). */
function isReadingOf(base: string, annotation: string): boolean {
  if (!ONLY_KANA.test(annotation)) {
    return PINYIN_LETTERS.test(annotation) && HAS_TONE.test(annotation);
  }
  const ending = base.slice(-1);
  if (HAS_KANA.test(ending)) {
    return annotation.endsWith(ending);
  }
  return !/^を|する$/.test(annotation) && !(annotation === "な" && base.length > 1);
}

/** Parts `食[た]べ 物[もの]` into 食べ物 and たべもの. The reading is null when the text gives none. */
export function splitFurigana(annotated: string): { text: string; reading: string | null } {
  let [text, reading, readUpTo] = ["", "", 0];
  for (const found of annotated.includes("[") ? annotated.matchAll(IN_SQUARE_BRACKETS) : []) {
    const [whole, base = "", annotation = ""] = found;
    if (isReadingOf(base, annotation)) {
      const before = annotated.slice(readUpTo, found.index);
      // In お茶[おちゃ] the brackets already hold the opening kana.
      const isRepeated = readUpTo === 0 && !whole.startsWith(" ") && annotation.startsWith(before);
      text += before + base;
      reading += isRepeated ? annotation : before + annotation;
      readUpTo = found.index + whole.length;
    }
  }
  const rest = annotated.slice(readUpTo);
  return { text: text + rest, reading: readUpTo > 0 ? reading + rest : null };
}

/** A term may also be followed by its reading in other brackets: 学校（がっこう）, or "sun /sʌn/". */
export function splitTerm(term: string): { text: string; reading: string | null } {
  const [, spelling, sounds = ""] = BEFORE_TRANSCRIPTION.exec(term) ?? [];
  if (spelling && HAS_IPA.test(sounds)) {
    return { text: spelling, reading: sounds };
  }
  const parted = splitFurigana(term.replace(AFTER_WHOLE_TERM, "$1[$2]"));
  return parted.reading ? parted : { text: term, reading: null };
}
