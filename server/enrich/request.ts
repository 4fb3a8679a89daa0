import Joi from "joi";
import type { EnrichmentRequest } from "@/domain/enrichment-reply";
import { MEANING_LANGUAGES, STUDY_LANGUAGES } from "@/domain/languages";
import { LIMITS, TEXT_LIMITS, type TextField } from "@/domain/limits";
import { ENTRY_FIELDS } from "@/domain/records";
import { cleanField, textProblem } from "@/domain/text";
import { identityKey } from "@/domain/word-identity";

function textRule(field: TextField) {
  return Joi.string().custom((text: string, helpers) => {
    const problem = textProblem(field, text);
    const code = problem?.code === "empty" ? "string.empty" : "string.max";
    return problem ? helpers.error(code, { limit: TEXT_LIMITS[field] }) : cleanField(field, text);
  });
}

function optionalText(field: TextField) {
  return textRule(field).empty(Joi.valid("", null));
}

const itemRule = Joi.object<EnrichmentRequest>({
  term: textRule("term").required(),
  lang: Joi.valid(...STUDY_LANGUAGES).required(),
  nativeLang: Joi.valid(...MEANING_LANGUAGES).required(),
  missing: Joi.array()
    .max(ENTRY_FIELDS.length)
    .items(Joi.valid(...ENTRY_FIELDS))
    .required(),
  sentence: optionalText("sentence"),
  known: Joi.object({
    reading: optionalText("reading"),
    partOfSpeech: optionalText("partOfSpeech"),
    meaning: optionalText("meaning"),
    examples: Joi.array().max(LIMITS.examplesPerWord).items(textRule("examples")),
  }),
});

/** An answer names only its term, so English "pie" could be given the meaning of Spanish "pie". */
function couldBeConfused(one: EnrichmentRequest, other: EnrichmentRequest): boolean {
  const languagesDiffer = one.lang !== other.lang || one.nativeLang !== other.nativeLang;
  return languagesDiffer && identityKey(one) === identityKey({ ...one, term: other.term });
}

export const enrichRule = Joi.object({
  items: Joi.array()
    .min(1)
    .max(LIMITS.termsPerBatch)
    .items(itemRule)
    .unique(couldBeConfused)
    .required(),
});
