const TONE_MARKS = ["", "\u0304", "\u0301", "\u030c", "\u0300", ""];
const MARKED_VOWEL = /[ae]|o(?=u)|[iouü](?![aeiouü])|^[mn](?=g?$)/i;

function markTone(syllable: string): string {
  const [, letters = syllable, tone] = /^(\D+)([1-5])$/.exec(syllable.replace("u:", "ü")) ?? [];
  return letters.replace(MARKED_VOWEL, `$&${TONE_MARKS[Number(tone)] ?? ""}`).normalize("NFC");
}

/** "nu:3 er2" to "nǚ'ér". Each capital starts a new word, as in names. */
export function toneMarked(numbered: string): string {
  return numbered
    .replace(/ · /g, " ")
    .replace(/(?<=\d) (?=[aeo])/g, "'")
    .replace(/(?<=\d) (?=[a-z,])|(?<=\b[A-Z]) (?=[A-Z]\b)/g, "")
    .replace(/[a-z:]+[1-5]/gi, markTone);
}
