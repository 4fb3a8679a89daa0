import { usesLatinScript } from "./languages";
import type { Word } from "./records";

const ENDINGS = {
  en: "e?s|e?d|ing|ie[sd]|e?r|e?st|ly",
  es: "e?s|[aeo]s?|[ae]n|[aei]mos|[aei]r(?:se|me|te|l[aeo]s?)?|[ai]d[ao]s?|(?:a|ie)(?:ndo|ron)|(?:ab|í)a[ns]?|[éíó]|ió",
};
const CHANGING_ENDS = { en: /[ey]$/, es: /[aei]r$|[ao]$/ };
const SHORTEST_STEM = 3;

function literal(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&").replace(/['’]/g, "['’]");
}

function formsOf(form: string, lang: Word["lang"]): string[] {
  if (!usesLatinScript(lang)) {
    // 食べる also shows as 食べ in 食べました.
    return [
      literal(form),
      literal(form.replace(/([^\u3041-\u3096].*)[うくぐすつぬぶむるい]$/, "$1")),
    ];
  }
  const stems = [form, form.replace(CHANGING_ENDS[lang], ""), form + form.slice(-1)];
  const inflected = stems
    .filter((stem) => Math.min(stem.length, form.length) >= SHORTEST_STEM)
    .map((stem) => `${literal(stem)}(?:${ENDINGS[lang]})`);
  return [literal(form), ...inflected];
}

/** Splits a sentence so that every second piece is the word or a regular form of it. */
export function splitAtMentions(
  text: string,
  word: Pick<Word, "term" | "baseForm" | "lang">
): string[] {
  const forms = [word.term, word.baseForm ?? word.term].flatMap((form) => formsOf(form, word.lang));
  const anyForm = `(${forms.join("|")})`;
  const letter = "[a-zà-öø-ÿ]";
  const pattern = usesLatinScript(word.lang) ? `(?<!${letter})${anyForm}(?!${letter})` : anyForm;
  return text.split(new RegExp(pattern, "i"));
}
