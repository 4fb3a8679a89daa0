import { systemClock } from "@/domain/clock";
import { createAiModels } from "@/server/ai/providers";
import { openDatabase } from "@/server/database/database";
import { smtpMailer } from "@/server/mail/mailer";
import type { ServerParts } from "@/server/parts";
import { appleProvider } from "@/server/sign-in/apple";
import { googleProvider } from "@/server/sign-in/google";
import type { SignInProvider } from "@/server/sign-in/provider";
import type { Settings } from "./rules";

function aiProvider(settings: Settings, name: "GEMINI" | "OPENAI") {
  const apiKey = settings[`${name}_API_KEY`];
  return apiKey
    ? { apiKey, model: settings[`${name}_MODEL`], baseUrl: settings[`${name}_BASE_URL`] }
    : undefined;
}

function google(settings: Settings): SignInProvider[] {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = settings;
  return clientId && clientSecret ? [googleProvider({ clientId, clientSecret })] : [];
}

function apple(settings: Settings): SignInProvider[] {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId } = settings;
  const { APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = settings;
  return clientId && teamId && keyId && privateKey
    ? [appleProvider({ clientId, teamId, keyId, privateKey })]
    : [];
}

/** The real services that the settings name. */
export function partsFromSettings(settings: Settings): ServerParts {
  return {
    database: openDatabase(settings.DATABASE_URL),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    models: createAiModels({
      gemini: aiProvider(settings, "GEMINI"),
      openai: aiProvider(settings, "OPENAI"),
    }),
    signInProviders: [...google(settings), ...apple(settings)],
    clock: systemClock,
    publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
    appUrls: settings.APP_URLS,
    trustedProxies: settings.TRUSTED_PROXIES,
    log: { level: settings.LOG_LEVEL },
  };
}
