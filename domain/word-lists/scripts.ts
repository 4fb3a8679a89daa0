/** Parts of character classes, for patterns with the u flag. */
export const HAN = String.raw`\p{Script=Han}`;
export const KANA = String.raw`\p{Script=Hiragana}\p{Script=Katakana}ー`;
export const TONE_MARKS = "āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ";

export const HAS_KANA = new RegExp(`[${KANA}]`, "u");
export const HAS_HAN_OR_KANA = new RegExp(`[${HAN}${KANA}]`, "u");
export const ONLY_KANA = new RegExp(`^[${KANA}\\s・、/~〜～]+$`, "u");
// U+0400–1CFF: Cyrillic, Arabic, Devanagari, Thai. U+2E80–D7FF: CJK, with Hangul from U+AC00.
export const ONLY_LATIN = /^[^\u0400-\u1cff\u2e80-\ud7ff]+$/;
export const ONLY_STUDY_SCRIPTS = /^[^\u0400-\u1cff\uac00-\ud7ff]+$/;
export const HAS_TONE = new RegExp(`[${TONE_MARKS}]|[a-z][1-5]`, "iu");
export const HAS_IPA = /[ˈˌːəɪʊʃʒθðŋɲɾʌɔɑɛæ]/;
/** Spanish and French share pinyin's rising and falling marks, but not these. */
export const SURELY_PINYIN = /[āǎēěīǐōǒūǔǖǘǚǜ]|[aeiounrg][1-4]/i;

/** Whether all of a text is syllables of pinyin's shape, whatever their tones. */
export function isShapedLikePinyin(text: string): boolean {
  const letters = text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  return !/[^\P{L}a-z]|[^aeiouvnrg\W\d](?![aeiouvh])/u.test(letters);
}
