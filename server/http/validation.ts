import type { FastifySchemaCompiler } from "fastify";
import type { Schema } from "joi";

/** Lets a route's `schema` hold joi rules. Handlers get converted values, without unknown keys. */
export const compileJoiRule: FastifySchemaCompiler<Schema> = ({ schema, httpPart }) => {
  const rule = schema.required().label(httpPart ?? "request");
  return (data) => rule.validate(data, { stripUnknown: { objects: true } });
};
