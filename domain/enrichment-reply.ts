import Joi from "joi";

import type { MeaningLanguage, StudyLanguage } from "./languages";
import { LIMITS, TEXT_LIMITS, type TextField } from "./limits";
import type { Entry, EntryField } from "./records";
import { cleanField, cutText } from "./text";
import { identityKey } from "./word-identity";

/** One item of `POST /enrich`. */
export interface EnrichmentRequest {
  term: string;
  lang: StudyLanguage;
  nativeLang: MeaningLanguage;
  missing: EntryField[];
  sentence?: string;
  /** The fields already filled, so that new text agrees with them. */
  known?: Partial<Entry>;
}

/** One item of its answer. An item with no text means that the AI has nothing to add. */
export interface EnrichedItem extends Entry {
  term: string;
}

function machineText(field: TextField) {
  return Joi.string().custom((text: string) =>
    cutText(cleanField(field, text), TEXT_LIMITS[field])
  );
}

const itemSchema = Joi.object<EnrichedItem>({
  term: machineText("term"),
  reading: machineText("reading").allow("", null),
  partOfSpeech: machineText("partOfSpeech").allow("", null),
  meaning: machineText("meaning").allow("", null),
  examples: Joi.array().items(machineText("examples").allow("").optional()),
}).prefs({ presence: "required", stripUnknown: { objects: true } });

function validItem(candidate: unknown): EnrichedItem[] {
  const result = itemSchema.validate(candidate);
  if (result.error) {
    return [];
  }
  const { term, reading, partOfSpeech, meaning, examples } = result.value;
  return [
    {
      term,
      reading: reading || null,
      partOfSpeech: partOfSpeech || null,
      meaning: meaning || null,
      examples: examples.filter(Boolean).slice(0, LIMITS.examplesPerWord),
    },
  ];
}

/**
 * The reply's item for each request, or undefined where it has none or a malformed one. Items are
 * matched by term, never by position, and validated one by one, so a bad item costs one word.
 */
export function matchReply(
  requests: readonly Pick<EnrichmentRequest, "term" | "lang">[],
  reply: unknown
): (EnrichedItem | undefined)[] {
  const items = Array.isArray(reply) ? reply.flatMap(validItem) : [];
  return requests.map(({ term, lang }) => {
    const key = identityKey({ term, lang });
    const item = items.find((candidate) => identityKey({ term: candidate.term, lang }) === key);
    return item && { ...item, term };
  });
}
