// General American, with the length marks that learners' dictionaries print.
// prettier-ignore
const SOUNDS: Record<string, string> = {
  AA: "ɑː", AE: "æ", AH: "ʌ", AH0: "ə", AO: "ɔː", AW: "aʊ", AY: "aɪ", EH: "ɛ", ER: "ɜː", ER0: "ə",
  EY: "eɪ", IH: "ɪ", IY: "iː", IY0: "i", OW: "oʊ", OY: "ɔɪ", UH: "ʊ", UW: "uː", UW0: "u",
  CH: "tʃ", DH: "ð", G: "ɡ", HH: "h", JH: "dʒ", NG: "ŋ", SH: "ʃ", TH: "θ", Y: "j", ZH: "ʒ",
};

// As many of the consonants before a vowel as can begin an English syllable.
const ONSET =
  /(s[pk][lrj]|str|skw|s[ptkmnlwf]|[pbkɡf][lr]|[tdθʃ]r|[tdkɡ]w|[pbkɡfvmh]j|tʃ|dʒ|[^ŋ])?$/;

const soundOf = (phone: string) =>
  SOUNDS[phone] ?? SOUNDS[phone.replace(/\d/, "")] ?? phone.toLowerCase();

/** "R IH0 L AH1 K T AH0 N T" to "rɪˈlʌktənt". */
export function arpabetToIpa(arpabet: string): string {
  const phones = arpabet
    .replace(/(ER\d)( R\b)?/g, "$1 R")
    .replace(/(?<=1.*)IY2$/, "IY0")
    .split(" ");
  const isOneSyllable = phones.filter((phone) => /\d/.test(phone)).length === 1;
  const mainStress = phones.findLastIndex((phone) => phone.endsWith("1"));

  let ipa = "";
  let consonants = "";
  phones.forEach((phone, index) => {
    if (!/\d/.test(phone)) {
      consonants += soundOf(phone);
      return;
    }
    const isMarked = !isOneSyllable && index <= mainStress && !phone.endsWith("0");
    const mark = index === mainStress ? "ˈ" : "ˌ";
    ipa += (isMarked ? consonants.replace(ONSET, `${mark}$&`) : consonants) + soundOf(phone);
    consonants = "";
  });
  return ipa + consonants;
}
