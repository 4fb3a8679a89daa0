import { renderUnicodeCompact } from "uqr";
import { AI_MODE_HINT } from "./ai/mode-file";
import { TEST_LOGIN } from "./open-id/providers";

interface Welcome {
  appUrl: string;
  apiUrl: string;
  phoneUrl: string | undefined;
  standsIn: { mail: boolean; providers: boolean; ai: boolean };
}

/** The last lines of `npm run dev`: where to go and what to try. */
export function welcome({ appUrl, apiUrl, phoneUrl, standsIn }: Welcome): string {
  const rows = {
    Open: [`${appUrl}  (the API is at ${apiUrl})`],
    "On a phone": phoneUrl
      ? [`Scan the code above with Expo Go (${phoneUrl}).`, "Anyone on this network can sign in."]
      : ["npm run dev -- --lan"],
    "Test login": standsIn.providers
      ? [`${TEST_LOGIN} with the Google button: no password, no code.`]
      : ["None, because real sign-in providers are set."],
    Codes: standsIn.mail
      ? ["Any e-mail address works. Its code appears here, and no mail is sent."]
      : ["Sent by mail, through SMTP_URL."],
    "Pages to scan": ["dev/pages/en.jpg, es.jpg, zh.jpg and ja.jpg, or any printed page."],
    AI: standsIn.ai
      ? [
          "A stand-in that knows only the words of those pages;",
          `${AI_MODE_HINT}.`,
          "GEMINI_API_KEY or OPENAI_API_KEY in .env adds handwriting,",
          "examples for every word, and meanings in any language.",
        ]
      : ["The provider whose key is set."],
  };
  const table = Object.entries(rows).flatMap(([label, lines]) =>
    lines.map((line, index) => `  ${(index === 0 ? label : "").padEnd(15)}${line}`)
  );
  const code = phoneUrl ? [renderUnicodeCompact(phoneUrl), ""] : [];
  return ["", ...code, "Gleanleaf is running. Ctrl-C ends it.", "", ...table, ""].join("\n");
}
