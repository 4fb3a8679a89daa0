import type { FastifyInstance } from "fastify";
import Joi from "joi";

import {
  MEANING_LANGUAGES,
  STUDY_LANGUAGES,
  type MeaningLanguage,
  type StudyLanguage,
} from "@/domain/languages";
import { textProblem } from "@/domain/text";
import { closeLanguageThreads } from "@/server/language/threads";

import { lookUp } from "./look-up";

interface LookUpRequest {
  term: string;
  lang: StudyLanguage;
  nativeLang?: MeaningLanguage;
}

const querystring = Joi.object<LookUpRequest>({
  term: Joi.string()
    .custom((term: string, helpers) =>
      textProblem("term", term) ? helpers.error("any.invalid") : term
    )
    .required(),
  lang: Joi.valid(...STUDY_LANGUAGES).required(),
  nativeLang: Joi.valid(...MEANING_LANGUAGES),
});

export async function dictionaryRoutes(server: FastifyInstance) {
  server.addHook("onClose", closeLanguageThreads);

  server.get<{ Querystring: LookUpRequest }>(
    "/dictionary",
    { schema: { querystring } },
    async ({ query, user }) => ({
      entry: await lookUp(query.term, query.lang, query.nativeLang ?? user.nativeLang),
    })
  );
}
