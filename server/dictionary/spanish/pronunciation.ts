// Castilian Spanish, like the voice that the app speaks with. Capitals stand for finished sounds
// that a later rule must not take for letters.
const LETTER_RULES: [RegExp, string][] = [
  [/^ps/, "s"],
  [/^x/, "s"],
  [/(?<=^m[eé]|^oa)x(?=i[cq]|ac)/, "j"],
  [/x/g, "ks"],
  [/ch/g, "C"],
  [/c(?=[eiéí])|z/g, "θ"],
  [/qu(?=[eiéí])|[cq]/g, "k"],
  [/g(?=[eiéí])|j/g, "x"],
  [/gu(?=[eiéí])|g/g, "ɡ"],
  [/ü/g, "u"],
  [/ll|y(?=[aeiouáéíóú])|^hi(?=e)/g, "ʝ"],
  [/y/g, "i"],
  [/ñ/g, "ɲ"],
  [/v/g, "b"],
  [/n(?=[bp])/g, "m"],
  [/rr|(?<=^|[lns])r/g, "R"],
  [/r/g, "ɾ"],
  [/h/g, ""],
  [/i(?=[aeouáéóú])/g, "j"],
  [/u(?=[aeioáéíó])/g, "w"],
];

const NUCLEUS = /[aeoáéó][iu]?|[iuíú]/g;
const ONSET = /([pbfkɡ][lɾ]|[td]ɾ|[^aeiouáéíóú])?[jw]?$/;

export function withoutAccents(word: string): string {
  return word.normalize("NFD").replaceAll("\u0301", "").normalize("NFC");
}

function pronounceWord(word: string): string {
  // An adverb keeps its adjective's stress, and its written accent, beside the main one.
  const [, adjective] = /^(.*[áéíóú].*)mente$/.exec(word) ?? [];
  if (adjective) {
    return `${pronounceWord(adjective).replace("ˈ", "ˌ")}ˈmente`;
  }
  let sounds = LETTER_RULES.reduce((text, [letters, sound]) => text.replace(letters, sound), word);
  const nuclei = [...sounds.matchAll(NUCLEUS)];
  const stressed =
    nuclei.find(([vowels]) => /[áéíóú]/.test(vowels)) ??
    nuclei.at(/[aeiou][ns]?$/.test(word) ? -2 : -1);
  if (stressed && nuclei.length > 1) {
    sounds = sounds.slice(0, stressed.index).replace(ONSET, "ˈ$&") + sounds.slice(stressed.index);
  }
  return withoutAccents(sounds).replaceAll("C", "tʃ").replaceAll("R", "r");
}

/** The IPA of a lower-case word or phrase, or null if it is not spelled as Spanish is. */
export function pronounce(term: string): string | null {
  const words = term.split(/[ -]/);
  return words.every((word) => /^[a-záéíóúüñ]+$/.test(word) && /[aeiouáéíóúy]/.test(word))
    ? `/${words.map(pronounceWord).join(" ")}/`
    : null;
}
