import { randomUUID } from "node:crypto";
import { startMailbox, type Mailbox } from "@/dev/mailbox";
import { holdPort, type HeldPort } from "@/dev/ports";
import type { SignedIn } from "@/domain/account";
import { systemClock } from "@/domain/clock";
import type { AccountSettings } from "@/domain/records";
import { startSession } from "@/server/accounts/sessions";
import { findOrCreateUser } from "@/server/accounts/users";
import { openDatabase, type Database } from "@/server/database/database";
import { migrate } from "@/server/database/migrate";
import { drain } from "@/server/http/listen";
import { smtpMailer } from "@/server/mail/mailer";
import type { ServerParts } from "@/server/parts";
import { buildServer } from "@/server/server";
import { apiCaller, type ApiCaller } from "./api-caller";
import { createTestDatabase, dropTestDatabase } from "./postgres";

export type TestAccount = SignedIn & ApiCaller;

export interface TestServerOptions extends Partial<Omit<ServerParts, "database">> {
  /** Stands this server beside another one, on that one's database. */
  databaseUrl?: string;
  /** For callers that must know the address before the server starts. */
  heldPort?: HeldPort;
}

/** Its `get`, `post`, `patch` and `delete` send no token. */
export interface TestServer extends ApiCaller {
  url: string;
  database: Database;
  databaseUrl: string;
  mailbox: Mailbox;
  /** A new session, without the e-mail round trip. With no address, also a new account. */
  signIn: (account?: { email?: string } & Partial<AccountSettings>) => Promise<TestAccount>;
  /** Stops answering, as a server that is down does, until `start`. */
  stop: () => Promise<void>;
  start: () => Promise<void>;
  close: () => Promise<void>;
}

export function newEmail(): string {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

/** The real server on a loopback port, with a database and an SMTP mailbox of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { databaseUrl: sharedDatabaseUrl, heldPort, ...overrides } = options;
  const databaseUrl = sharedDatabaseUrl ?? (await createTestDatabase());
  const database = openDatabase(databaseUrl);
  await migrate(database);
  const mailbox = await startMailbox();
  const { port, release } = heldPort ?? (await holdPort());
  const url = `http://127.0.0.1:${port}`;
  const parts: ServerParts = {
    database,
    mailer: smtpMailer(mailbox.url, "Gleanleaf <hello@example.com>"),
    models: [],
    signInProviders: [],
    clock: systemClock,
    publicUrl: url,
    log: { level: "error" },
    ...overrides,
  };

  async function listen() {
    const server = await buildServer(parts);
    await release();
    await server.listen({ port, host: "127.0.0.1" });
    return () => drain(server, 0);
  }
  let stopListening = await listen();

  return {
    ...apiCaller(url),
    url,
    database,
    databaseUrl,
    mailbox,
    async signIn({ email = newEmail(), ...settings } = {}) {
      const user = await findOrCreateUser(database, email, settings, parts.clock.now());
      const session = await startSession(database, user, parts.clock.now());
      return { ...session, ...apiCaller(url, session.token) };
    },
    stop: () => stopListening(),
    async start() {
      stopListening = await listen();
    },
    async close() {
      await stopListening();
      await Promise.all([mailbox.close(), database.destroy()]);
      if (!sharedDatabaseUrl) {
        await dropTestDatabase(databaseUrl);
      }
    },
  };
}
