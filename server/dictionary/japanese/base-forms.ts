import { STEPS, type Step } from "./conjugation";

const MOST_STEPS = 5;

export interface BaseForm {
  word: string;
  /** The class that `word` must have for the term to be a form of it. */
  conjugation: string;
  /** A bare stem or a command, which many unrelated words look like: あめ, from あむ. */
  isBare: boolean;
}

function undo(word: string, fits: (step: Step) => boolean) {
  return STEPS.filter((step) => word.endsWith(step.form.ending) && fits(step)).map(
    ({ base, form }) => ({
      word: word.slice(0, word.length - form.ending.length) + base.ending,
      conjugation: base.conjugation,
      isBare: form.conjugation === "stem",
    })
  );
}

/** Every word that `term` could be a form of, found by taking endings off one at a time. */
export function baseForms(term: string): BaseForm[] {
  const found: BaseForm[] = [];
  let latest = undo(term, () => true);
  for (let step = 0; step < MOST_STEPS; step++) {
    found.push(...latest);
    latest = latest.flatMap(({ word, conjugation, isBare }) =>
      undo(word, ({ form }) => form.conjugation === conjugation).map((base) => ({
        ...base,
        isBare,
      }))
    );
  }
  return found;
}

function soundOfKuru(ending: string): string {
  if (/^(る|れば)/.test(ending)) {
    return "く";
  }
  return /^(な[^がさ]|[ずぬよいらされ])/.test(ending) ? "こ" : "き";
}

/** 食べました is read as 食べる is, up to where the two part. */
export function readingOfForm(term: string, base: BaseForm, baseReading: string): string {
  let shared = 0;
  while (shared < term.length && term[shared] === base.word[shared]) {
    shared++;
  }
  const stem = baseReading.slice(0, baseReading.length - (base.word.length - shared));
  const ending = term.slice(shared);
  // 来る is the one verb whose kanji changes its sound.
  return base.conjugation === "vk" && term[shared - 1] === "来"
    ? stem.slice(0, -1) + soundOfKuru(ending) + ending
    : stem + ending;
}

export function conjugatesAs(
  { reading, conjugations }: { reading: string; conjugations: string[] },
  base: BaseForm,
  term: string
): boolean {
  // 行く is read いく or ゆく, but 行った only いった.
  const lacksForm =
    base.conjugation === "v5k-s" && /ゆっ[たて]/.test(readingOfForm(term, base, reading));
  return conjugations.includes(base.conjugation) && !lacksForm;
}
