import Joi from "joi";

import { STUDY_LANGUAGES } from "../languages";
import { LIMITS, type TextField } from "../limits";
import { ENTRY_FIELDS, LEARNER_FIELDS, type TableName } from "../records";
import { acceptText } from "../text";
import type { SyncRecord } from "./wire";

const SOURCES = ["ai", "dictionary", "manual"];

/** Any ISO time, rewritten in UTC. Only four-digit years compare correctly as text. */
export const stampRule = Joi.string()
  .isoDate()
  .pattern(/^\d{4}-/, "four-digit year");

const idRule = Joi.string()
  .lowercase()
  .pattern(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, "UUID");

const languageRule = Joi.valid(...STUDY_LANGUAGES).required();

function text(field: TextField) {
  return Joi.string().custom((value: string) => acceptText(field, value));
}

function optionalText(field: TextField) {
  return text(field)
    .custom((value: string) => value || null)
    .empty(["", null])
    .default(null);
}

function byField(fields: readonly string[], rule: Joi.Schema) {
  return Joi.object(Object.fromEntries(fields.map((field) => [field, rule]))).default({});
}

function recordRule(learnerFields: readonly string[], fields: Joi.SchemaMap) {
  return Joi.object<SyncRecord>({
    id: idRule.required(),
    createdAt: stampRule.required(),
    updatedAt: stampRule.required(),
    editedAt: byField(learnerFields, stampRule),
    deletedAt: stampRule.allow(null).default(null),
    deleted: Joi.boolean().default(false),
    ...fields,
  })
    .required()
    .prefs({ stripUnknown: { objects: true } });
}

const RECORD_RULES: Record<TableName, Joi.ObjectSchema<SyncRecord>> = {
  folders: recordRule(["name"], { name: text("name").required() }),
  notes: recordRule(["title", "folderId"], {
    folderId: idRule.allow(null).default(null),
    title: text("title").required(),
    lang: languageRule,
  }),
  words: recordRule(LEARNER_FIELDS, {
    noteId: idRule.required(),
    term: text("term").required(),
    lang: languageRule,
    baseForm: optionalText("baseForm"),
    reading: optionalText("reading"),
    partOfSpeech: optionalText("partOfSpeech"),
    meaning: optionalText("meaning"),
    examples: Joi.array()
      .max(LIMITS.examplesPerWord)
      .items(text("examples").allow(""))
      .custom((examples: string[]) => examples.filter(Boolean))
      .default([]),
    sentence: optionalText("sentence"),
    memo: optionalText("memo"),
    highlighted: Joi.boolean().default(false),
    enrichState: Joi.valid("pending", "enriching", "done", "failed").default("pending"),
    enrichSource: Joi.valid(...SOURCES, "mixed").default("manual"),
    fieldSources: byField(ENTRY_FIELDS, Joi.valid(...SOURCES)),
    editedFields: Joi.array()
      .max(LEARNER_FIELDS.length)
      .items(Joi.valid(...ENTRY_FIELDS), Joi.string().strip())
      .default([]),
    mistakeCount: Joi.number().integer().min(0).default(0),
    lastResult: Joi.valid("none", "knew", "missed").default("none"),
  }),
};

/** A pushed record, cleaned and with its defaults, or null when it is not valid. */
export function parseRecord(table: TableName, candidate: unknown): SyncRecord | null {
  const result = RECORD_RULES[table].validate(candidate);
  if (result.error) {
    return null;
  }
  const record = result.value;
  const deletedAt = record.deletedAt ?? (record.deleted ? record.updatedAt : null);
  return { ...record, deletedAt, deleted: deletedAt !== null };
}
