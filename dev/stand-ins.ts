import type { ServerParts } from "@/server/parts";
import { partsFromSettings } from "@/server/settings/parts";
import { checkSettings, readEnvironment } from "@/server/settings/settings";
import { createDevAi } from "./ai/mode-file";
import { startMailbox } from "./mailbox";
import { startLocalProviders } from "./open-id/providers";
import { developmentDatabaseUrl } from "./postgres";

/** The server's parts as the settings name them, with a stand-in for each that they leave out. */
export async function partsWithStandIns(address: string) {
  const mailbox = await startMailbox(({ to, code }) => {
    console.log(`Sign-in code for ${to}: ${code}`);
  });
  const settings = checkSettings({
    DATABASE_URL: developmentDatabaseUrl(),
    SMTP_URL: mailbox.url,
    MAIL_FROM: "Gleanleaf <hello@gleanleaf.test>",
    LOG_LEVEL: "warn",
    ...readEnvironment(),
  });
  const apiUrl = `http://${address}:${settings.PORT}`;
  const publicUrl = settings.PUBLIC_URL ?? apiUrl;
  const real = partsFromSettings(settings);
  const standsIn = {
    mail: settings.SMTP_URL === mailbox.url,
    providers: real.signInProviders.length === 0,
    ai: real.models.length === 0,
  };
  const openId = standsIn.providers ? await startLocalProviders(apiUrl, address) : undefined;
  const parts: ServerParts = {
    ...real,
    // Only real providers need to be told another address than the one that the app uses.
    publicUrl: openId ? apiUrl : publicUrl,
    signInProviders: openId?.providers ?? real.signInProviders,
    models: standsIn.ai ? [createDevAi()] : real.models,
  };
  return { settings, parts, apiUrl, standsIn };
}
