import { generateKeyPairSync } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { partsFromSettings } from "../parts";
import { settingsRule } from "../rules";
import { checkSettings } from "../settings";

const REQUIRED = {
  DATABASE_URL: "postgresql:///gleanleaf?host=/var/run/postgresql",
  SMTP_URL: "smtps://user:secret@mail.example.com",
  MAIL_FROM: "Gleanleaf <hello@example.com>",
};

test(".env.example lists every setting, and all that are missing are named at once", () => {
  const example = parseEnv(readFileSync(".env.example", "utf8")) as NodeJS.Dict<string>;
  expect(Object.keys(example).sort()).toEqual(Object.keys(settingsRule.describe().keys).sort());
  expect(() => checkSettings({ ...example })).toThrow(
    /:\n {2}DATABASE_URL is required\n {2}SMTP_URL is required\n {2}MAIL_FROM is required$/
  );
});

test("by default the server is on loopback, trusts no proxy and has no AI or provider", () => {
  const settings = checkSettings(REQUIRED);
  expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 3000 });
  expect(partsFromSettings(settings)).toMatchObject({
    models: [],
    signInProviders: [],
    trustedProxies: undefined,
  });
});

test.each([
  [{ PORT: "eighty" }, "PORT must be a number"],
  [{ DATABASE_URL: "mysql://user:secret@host/words" }, "DATABASE_URL must be an address"],
  [{ SMTP_URL: "user:secret@host" }, "SMTP_URL must be an address"],
  [{ MAIL_FROM: "Gleanleaf" }, "MAIL_FROM must be a sender"],
  [{ PUBLIC_URL: "https://example.com/words" }, "PUBLIC_URL must be an address with no path"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES must be IP addresses"],
  [{ GOOGLE_CLIENT_SECRET: "secret" }, "GOOGLE_CLIENT_ID must be set along with"],
  [{ GOOGLE_CLIENT_ID: "id", GOOGLE_CLIENT_SECRET: "secret" }, "PUBLIC_URL must be set"],
  [{ APPLE_PRIVATE_KEY: "secret" }, "APPLE_PRIVATE_KEY must be the text of the .p8"],
])("%j is refused without being quoted", (wrong, message) => {
  const check = () => checkSettings({ ...REQUIRED, ...wrong });
  expect(check).toThrow(message);
  expect(check).not.toThrow("secret");
});

test("keys and credentials become models and providers", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  const parts = partsFromSettings(
    checkSettings({
      ...REQUIRED,
      PUBLIC_URL: "https://words.example.com/",
      TRUSTED_PROXIES: "10.0.0.0/8, ::1",
      OPENAI_API_KEY: "key",
      GEMINI_API_KEY: "key",
      GOOGLE_CLIENT_ID: "id",
      GOOGLE_CLIENT_SECRET: "secret",
      APPLE_CLIENT_ID: "com.example.words",
      APPLE_TEAM_ID: "team",
      APPLE_KEY_ID: "key",
      APPLE_PRIVATE_KEY: pem.replaceAll("\n", "\\n"),
    })
  );
  expect(parts.publicUrl).toBe("https://words.example.com");
  expect(parts.trustedProxies).toEqual(["10.0.0.0/8", "::1"]);
  expect(parts.models.map(({ name }) => name).join()).toMatch(/gemini.*,.*(openai|gpt)/i);
  expect(parts.signInProviders.map(({ id }) => id)).toEqual(["google", "apple"]);
});
