import type { FoundSense } from "../entry";
import { rankBy } from "../lists";

export type Usage = Omit<FoundSense, "reading">;

// Words whose sound depends on the sense in no regular way: the usual sound, the other one, and
// what calls for the other in "<part of speech>:<base form>:<meaning in English or Spanish>".
const IRREGULAR = new Map<string, [usual: string, other: string, when: RegExp]>([
  ["bass", ["B EY1 S", "B AE1 S", /fish|lubina|perca|róbalo/]],
  ["bow", ["B AW1", "B OW1", /knot|arrow|curve|ribbon|string|with a bow|arco|lazo|moño/]],
  ["close", ["K L OW1 Z", "K L OW1 S", /^ad/]],
  ["closer", ["K L OW1 S ER0", "K L OW1 Z ER0", /^noun/]],
  ["content", ["K AA1 N T EH0 N T", "K AH0 N T EH1 N T", /^(adjective|verb)|contented|contento/]],
  ["dove", ["D AH1 V", "D OW1 V", /^verb/]],
  ["house", ["HH AW1 S", "HH AW1 Z", /^verb|:house:/]],
  ["invalid", ["IH0 N V AE1 L IH0 D", "IH1 N V AH0 L IH0 D", /^(noun|verb)/]],
  ["lead", ["L IY1 D", "L EH1 D", /metal|graphite|plomo|\bmina\b/]],
  ["learned", ["L ER1 N D", "L ER1 N IH0 D", /^adjective.*(knowledge|educated|erudito|docto)/]],
  ["live", ["L IH1 V", "L AY1 V", /^(ad|noun)/]],
  ["minute", ["M IH1 N IH0 T", "M AY0 N UW1 T", /^adjective/]],
  ["polish", ["P AA1 L IH0 SH", "P OW1 L IH0 SH", /Poland|polaco/]],
  ["read", ["R IY1 D", "R EH1 D", /^adjective/]],
  ["refuse", ["R IH0 F Y UW1 Z", "R EH1 F Y UW2 S", /^noun/]],
  ["row", ["R OW1", "R AW1", /dispute|pelea|riña|bronca/]],
  ["sow", ["S OW1", "S AW1", /^noun/]],
  ["tear", ["T EH1 R", "T IH1 R", /saline|tears|l[aá]grim/]],
  ["wind", ["W IH1 N D", "W AY1 N D", /^verb(?!.*scent)|twisting/]],
  ["wound", ["W UW1 N D", "W AW1 N D", /:wind\b|coil/]],
]);

export function irregularSound(word: string, usage: Usage): string | undefined {
  const [usual, other, when] = IRREGULAR.get(word) ?? [];
  const { partOfSpeech, baseForm, meanings } = usage;
  return when?.test([partOfSpeech, baseForm, meanings.en, meanings.es].join(":")) ? other : usual;
}

// Verbs take the later stress (record), the full -ate (separate) and the voiced ending (use).
const VERB_TRAITS = [/^\D*[02].*1/, /EY2 T( S)?$/, /(?<!IH0|AH0) Z( (IH0|AH0) Z)?$/];

/** Picks among CMUdict's sounds for a word that is both a verb and something else. */
export function soundForWordClass(sounds: string[], isVerb: boolean): string | undefined {
  const traitsOf = (sound: string) => VERB_TRAITS.filter((trait) => trait.test(sound)).length;
  return rankBy(sounds, (sound) => (isVerb ? traitsOf(sound) : -traitsOf(sound)))[0];
}
