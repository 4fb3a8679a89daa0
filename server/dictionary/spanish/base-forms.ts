import { distinctBy } from "../lists";
import { infinitivesOfParticiple, irregularInfinitives } from "./irregular-verbs";
import { withoutAccents } from "./pronunciation";
import type { SpellingList } from "./spelling-list";

export type Inflection =
  | "none"
  | "plural"
  | "agreement"
  | "feminine"
  | "guessed"
  | "conjugated"
  | "command";

export interface BaseForm {
  lemma: string;
  inflection: Inflection;
}

// The spelling list's flags: regular tenses, regular present, stem changes, irregular, participle.
const CONJUGATION_FLAG = /[REIXD]/;
const PLURAL_FLAG = "S";
const FEMININE_FLAG = "G";

function infinitives(list: SpellingList, form: string): string[] {
  const byRule = list.stemsOf(form).filter(({ stem, flag }) => {
    const flags = list.flagsOf(stem);
    if (flags === undefined || !CONJUGATION_FLAG.test(flag)) {
      return false;
    }
    // A few verbs have no flags, and each of their forms is listed instead.
    const isListedForm = list.flagsOf(form) !== undefined && form[0] === stem[0];
    return CONJUGATION_FLAG.test(flags) ? flags.includes(flag) : isListedForm;
  });
  return [
    ...irregularInfinitives(form),
    ...byRule.map(({ stem }) => stem),
    ...infinitivesOfParticiple(form).filter((verb) => list.flagsOf(verb)),
  ];
}

const PRONOUNS = [/(me|te|se|nos|os|l[aeo]s?)$/, /(me|te|se|nos|os)(me|nos|l[aeo]s?)$/];

/** Infinitives, gerunds and commands take pronouns, and an accent to keep their stress: dámelo. */
function withoutPronouns(list: SpellingList, word: string): BaseForm[] {
  return PRONOUNS.map((pronouns) => word.replace(pronouns, ""))
    .filter((host) => host !== word && /[rd]$|[áéíóú]|^[^aeiou]+[aeiou][^aeiou]?$/.test(host))
    .flatMap((host) => [host, withoutAccents(host).replace(/mo$/, "mos")])
    .flatMap((host) => {
      const isInfinitive = /[aeií]r$/.test(host) && list.flagsOf(host) !== undefined;
      const inflection = isInfinitive || host.endsWith("ndo") ? "conjugated" : "command";
      return (isInfinitive ? [host] : infinitives(list, host)).map((lemma) => ({
        lemma,
        inflection,
      }));
    });
}

const DEGREE_ENDINGS = [/ísim([oa])s?$/, /it([oa])s?$/, /e?cit([oa])s?$/, /ill([oa])s?$/];

/** Guesses at the plain word behind a superlative or diminutive: riquísima, cafecito. */
function withoutDegree(word: string): string[] {
  return DEGREE_ENDINGS.flatMap((ending) => {
    const match = ending.exec(word);
    if (!match || match.index < 3) {
      return [];
    }
    const stem = word.slice(0, match.index);
    const respelled = stem.replace(/c$/, "z").replace(/qu$/, "c").replace(/gu$/, "g");
    return [respelled + match[1], `${respelled}o`, `${stem}e`, respelled, stem.replace(/e$/, "é")];
  });
}

/** What a lower-case word may be an inflection of. */
export function baseForms(list: SpellingList, word: string): BaseForm[] {
  const as = (inflection: Inflection, lemmas: string[]) =>
    lemmas.map((lemma) => ({ lemma, inflection }));
  const stemsWith = (wanted: string) =>
    list.stemsOf(word).flatMap(({ stem, flag }) => (flag === wanted ? [stem] : []));
  const takes = (flag: string) => (stem: string) =>
    list.flagsOf(word) === "" || (list.flagsOf(stem)?.includes(flag) ?? true);

  const found = [
    ...as("plural", stemsWith(PLURAL_FLAG).filter(takes(PLURAL_FLAG))),
    ...as(
      "agreement",
      stemsWith(FEMININE_FLAG).filter((stem) => /(o|or|[áíó]n|és|ol|uz)$/.test(stem))
    ),
    ...as("feminine", stemsWith(FEMININE_FLAG).filter(takes(FEMININE_FLAG))),
    ...as("conjugated", infinitives(list, word)),
    ...withoutPronouns(list, word),
    ...as("guessed", withoutDegree(word)),
    ...as(
      "guessed",
      word.endsWith("s") ? [...stemsWith(PLURAL_FLAG), word.replace(/e?s$/, "")] : []
    ),
  ];
  return distinctBy(found, ({ lemma, inflection }) => lemma + inflection);
}
