export type JsonSchema = Record<string, unknown>;

/** One question for a model, in no provider's terms. */
export interface AiTask {
  name: string;
  /** Fixed text. Whatever comes from a learner goes in `data` or `image`, never here. */
  instructions: string;
  schema: JsonSchema;
  data: unknown;
  /** A JPEG. */
  image?: Buffer;
  /** Ends a model that repeats itself. */
  maxOutputTokens: number;
}

export interface Connection {
  apiKey: string;
  model: string;
  /** Includes the version, as in `https://api.openai.com/v1`. */
  baseUrl: string;
}

/** Puts a task to one provider, and answers with the JSON text that its model wrote. */
export type AskProvider = (
  connection: Connection,
  task: AiTask,
  signal: AbortSignal
) => Promise<string>;

export const TEXT: JsonSchema = { type: "string" };

export function oneOf(values: readonly string[]): JsonSchema {
  return { ...TEXT, enum: values };
}

export function orNull(schema: JsonSchema): JsonSchema {
  return { anyOf: [schema, { type: "null" }] };
}

export function listOf(items: JsonSchema): JsonSchema {
  return { type: "array", items };
}

/** OpenAI's strict mode takes an object only when every key is required and no other is allowed. */
export function objectOf(properties: Record<string, JsonSchema>): JsonSchema {
  return {
    type: "object",
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}
