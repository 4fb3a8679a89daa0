import { createPrivateKey, type KeyObject } from "node:crypto";
import Joi from "joi";

export interface Settings {
  DATABASE_URL: string;
  PORT: number;
  HOST: string;
  PUBLIC_URL?: string;
  APP_URLS?: string[];
  TRUSTED_PROXIES?: string[];
  LOG_LEVEL: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  GEMINI_API_KEY?: string;
  GEMINI_MODEL?: string;
  GEMINI_BASE_URL?: string;
  OPENAI_API_KEY?: string;
  OPENAI_MODEL?: string;
  OPENAI_BASE_URL?: string;
  GOOGLE_CLIENT_ID?: string;
  GOOGLE_CLIENT_SECRET?: string;
  APPLE_CLIENT_ID?: string;
  APPLE_TEAM_ID?: string;
  APPLE_KEY_ID?: string;
  APPLE_PRIVATE_KEY?: KeyObject;
}

const text = Joi.string().trim().empty("");
const webAddress = text.uri({ scheme: ["http", "https"] });

/** Text that `convert` accepts. The message never quotes the value, which may hold a password. */
function converted(expectation: string, convert: (value: string) => unknown) {
  return text.custom(convert).messages({ "any.custom": `{#label} must be ${expectation}` });
}

function ensure<Value>(value: Value, isValid: boolean): Value {
  if (!isValid) {
    throw new RangeError();
  }
  return value;
}

const withScheme = (scheme: RegExp) => (value: string) =>
  ensure(value, scheme.test(new URL(value).protocol));
const listOf = (convert: (value: string) => string) => (value: string) =>
  value.split(/\s*,\s*/).map(convert);

function toOrigin(value: string): string {
  const { origin, href } = new URL(value);
  return ensure(origin, href === `${origin}/` && origin.startsWith("http"));
}

function toSigningKey(pem: string): KeyObject {
  const key = createPrivateKey(pem.replaceAll("\\n", "\n"));
  return ensure(key, key.asymmetricKeyDetails?.namedCurve === "prime256v1");
}

export const settingsRule = Joi.object<Settings>({
  DATABASE_URL: converted(
    "an address such as postgresql://user:password@host/gleanleaf",
    withScheme(/^postgres(ql)?:$/)
  ).required(),
  PORT: Joi.number().port().empty("").default(3000),
  HOST: text.hostname().default("127.0.0.1"),
  PUBLIC_URL: converted("an address with no path, such as https://words.example.com", toOrigin),
  APP_URLS: converted("addresses with no path, separated by commas", listOf(toOrigin)),
  TRUSTED_PROXIES: converted(
    "IP addresses or ranges, separated by commas",
    listOf((value) => Joi.attempt(value, Joi.string().ip()))
  ),
  LOG_LEVEL: text.valid("info", "warn", "error", "silent").default("info"),
  SMTP_URL: converted(
    "an address such as smtps://user:password@host:465",
    withScheme(/^smtps?:$/)
  ).required(),
  MAIL_FROM: converted("a sender such as Gleanleaf <hello@example.com>", (value) =>
    ensure(value, /^[^@]+@[^@\s]+$/.test(value))
  ).required(),
  GEMINI_API_KEY: text,
  GEMINI_MODEL: text,
  GEMINI_BASE_URL: webAddress,
  OPENAI_API_KEY: text,
  OPENAI_MODEL: text,
  OPENAI_BASE_URL: webAddress,
  GOOGLE_CLIENT_ID: text,
  GOOGLE_CLIENT_SECRET: text,
  APPLE_CLIENT_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: converted("the text of the .p8 key file from Apple", toSigningKey),
})
  .and("GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET")
  .and("APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY")
  .with("GOOGLE_CLIENT_ID", "PUBLIC_URL")
  .with("APPLE_CLIENT_ID", "PUBLIC_URL")
  .messages({
    "object.and": "{#missing} must be set along with {#present}",
    "object.with": "{#peer} must be set along with {#main}",
  })
  .preferences({
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false, array: false } },
  });
