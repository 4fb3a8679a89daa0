import { once } from "@/server/language/once";

import { baseForms } from "./base-forms";
import { irregularSound, soundForWordClass, type Usage } from "./heteronyms";
import { arpabetToIpa } from "./ipa";
import { americanSpelling } from "./spellings";
import { wordNetSenses } from "./wordnet";

type Sounds = Record<string, string>;

const loadSounds = once(async () => (await import("cmu-pronouncing-dictionary")).dictionary);

function withS(stem: string): string {
  if (/\b(S|Z|SH|ZH|CH|JH)$/.test(stem)) {
    return `${stem} IH0 Z`;
  }
  return /\b(P|T|K|F|TH)$/.test(stem) ? `${stem} S` : `${stem} Z`;
}

function withEd(stem: string): string {
  if (/\b[TD]$/.test(stem)) {
    return `${stem} IH0 D`;
  }
  return /\b(P|K|F|TH|S|SH|CH)$/.test(stem) ? `${stem} T` : `${stem} D`;
}

// Affixes that leave the sound of the stem alone, each with the letters that it may have replaced.
const AFFIXES: [affix: RegExp, replaced: string[], attach: (stem: string) => string][] = [
  [/(?<=s)'$/, [""], (stem) => stem],
  [/('s|(?<!s)s)$/, [""], withS],
  [/ies$/, ["y"], withS],
  [/(?<=[sxzho])es$/, [""], withS],
  [/ied$/, ["y"], withEd],
  [/ed$/, ["e", ""], withEd],
  [/(.)\1ed$/, ["$1"], withEd],
  [/ing$/, ["e", ""], (stem) => `${stem} IH0 NG`],
  [/(.)\1ing$/, ["$1"], (stem) => `${stem} IH0 NG`],
  [/(?<!ed)ly$/, [""], (stem) => `${stem.replace(/ L$/, "")} L IY0`],
  [/i?ness$/, ["", "y"], (stem) => `${stem} N AH0 S`],
  [/less$/, [""], (stem) => `${stem} L AH0 S`],
  [/ful$/, [""], (stem) => `${stem} F AH0 L`],
  [/^un/, [""], (stem) => `AH2 N ${stem}`],
];

const SHORTEST_STEM = 3;

function canBeVerb(word: string): boolean {
  return [word, ...baseForms(word, "verb")].some((base) => wordNetSenses(base, "verb").length > 0);
}

function listedSound(sounds: Sounds, word: string, usage: Usage): string | undefined {
  const listed = [word, `${word}(2)`, `${word}(3)`]
    .flatMap((key) => (Object.hasOwn(sounds, key) ? [sounds[key] ?? ""] : []))
    .map((sound) => sound.replace(/ #.*/, ""));
  return listed.length > 1 && canBeVerb(word)
    ? soundForWordClass(listed, usage.partOfSpeech === "verb")
    : listed[0];
}

function withAffix(word: string, soundOfStem: (stem: string) => string | undefined) {
  for (const [affix, replaced, attach] of AFFIXES.filter(([pattern]) => pattern.test(word))) {
    const stems = replaced.map((letters) => word.replace(affix, letters));
    const sound = stems
      .filter((stem) => stem.length >= SHORTEST_STEM)
      .map(soundOfStem)
      .find(Boolean);
    if (sound) {
      return attach(sound);
    }
  }
  return undefined;
}

function soundOfWord(sounds: Sounds, word: string, usage: Usage): string | undefined {
  const irregular = (stem: string) => irregularSound(stem, usage);
  const listed = (stem: string) =>
    listedSound(sounds, stem, usage) ?? listedSound(sounds, americanSpelling(stem), usage);
  const isInflected = usage.baseForm !== null || word.endsWith("s");
  return (
    irregular(word) ??
    (isInflected ? withAffix(word, irregular) : undefined) ??
    listed(word) ??
    withAffix(word, listed)
  );
}

/** The IPA of a lower-case word or phrase in one of its senses, or null if a part is unknown. */
export async function pronounce(term: string, usage: Usage): Promise<string | null> {
  const sounds = await loadSounds();
  const words = term.split(/[ -]/).map((word) => soundOfWord(sounds, word, usage));
  return words.every((sound) => sound !== undefined)
    ? `/${words.map(arpabetToIpa).join(" ")}/`
    : null;
}
