import { sql } from "kysely";
import type { User } from "@/domain/records";
import { joinIdentity, offerLink } from "@/server/sign-in/identities";
import { issueTicket } from "@/server/sign-in/tickets";
import { sampleAccount, uploadAccount } from "@/test/bench/sample-account";
import { createPlaceholderAi } from "@/test/helpers/placeholder-ai";
import { samplePage, scan } from "@/test/helpers/scans";
import { startTestServer, type TestServer } from "@/test/helpers/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    models: [createPlaceholderAi()],
    printReader: {
      read: async () => ({ lang: "en", tokens: [], reader: "print", hardToRead: false }),
      close: async () => {},
    },
  });
});
afterAll(() => server.close());

/** Asks PostgreSQL for the tables, so that one added later cannot be left out. */
async function countRows(): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const { name } of await server.database.introspection.getTables()) {
    counts[name] = (await sql`SELECT FROM ${sql.table(name)}`.execute(server.database)).rows.length;
  }
  return counts;
}

async function leaveSignInsUnderWay(user: User) {
  const identity = { provider: "google" as const, subject: user.id, email: user.email };
  const ticket = { ...identity, challenge: "", hosts_mailbox: false };
  await server.post("/auth/code", { email: user.email });
  await joinIdentity(server.database, identity, user);
  await offerLink(server.database, identity, Date.now());
  await issueTicket(server.database, ticket, Date.now());
}

async function createBusyAccount() {
  const account = await server.signIn();
  await leaveSignInsUnderWay(account.user);
  await uploadAccount(account, sampleAccount(5));
  await scan(account, samplePage("en"));
  await account.post("/enrich", {
    items: [{ term: "leaf", lang: "en", nativeLang: "ko", missing: ["meaning"] }],
  });
  return account;
}

test("deleting an account leaves no row of it in any table, and takes none of another's", async () => {
  const staying = await createBusyAccount();
  const before = await countRows();
  const leaving = await createBusyAccount();
  const otherDevice = await server.signIn({ email: leaving.user.email });

  // A visit to a provider is the one thing that belongs to nobody yet.
  expect(Object.keys(before).filter((table) => before[table] === 0)).toEqual(["social_attempts"]);
  expect((await leaving.delete("/account")).status).toBe(204);
  expect(await countRows()).toEqual(before);
  expect((await otherDevice.get("/account")).status).toBe(401);
  expect((await staying.get("/account")).status).toBe(200);
});
