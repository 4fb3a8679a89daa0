import type { Clock } from "@/domain/clock";
import type { AiModel } from "./ai/model";
import type { Database } from "./database/database";
import type { LogOptions } from "./http/logging";
import type { Mailer } from "./mail/mailer";
import type { PrintReader } from "./reader/print-reader";
import type { SignInProvider } from "./sign-in/provider";

/** All that the server is given. Each feature's routes receive it as their plugin options. */
export interface ServerParts {
  database: Database;
  mailer: Mailer;
  /** In the order in which they are tried. */
  models: AiModel[];
  /** Reads the pages that no model does. The server starts its own if left out. */
  printReader?: PrintReader;
  signInProviders: SignInProvider[];
  clock: Clock;
  /** The origin at which browsers and phones reach this server. */
  publicUrl: string;
  /** Where the app runs besides `publicUrl` and its own scheme, such as "https://app.example.com". */
  appUrls?: string[];
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** The folder of the web build, if this server is to serve it. */
  webBuild?: string;
  /** Nothing is logged if left out. */
  log?: LogOptions;
}
