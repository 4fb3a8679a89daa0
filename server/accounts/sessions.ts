import DataLoader from "dataloader";
import type { SignedIn } from "@/domain/account";
import { DAY } from "@/domain/clock";
import type { User } from "@/domain/records";
import type { Database } from "@/server/database/database";
import { hashSecret, newSecret } from "./secrets";
import { toUser } from "./users";

/** A session ends after this long without use. */
const SESSION_LIFETIME = 365 * DAY;

export async function startSession(database: Database, user: User, now: number): Promise<SignedIn> {
  const token = newSecret();
  await database
    .insertInto("sessions")
    .values({
      token_hash: hashSecret(token),
      user_id: user.id,
      expires_at: new Date(now + SESSION_LIFETIME),
    })
    .execute();
  return { token, user };
}

async function findSessions(database: Database, tokenHashes: readonly string[]) {
  const rows = await database
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .selectAll("users")
    .select(["token_hash", "expires_at"])
    .where("token_hash", "in", tokenHashes)
    .execute();
  const byHash = new Map(rows.map((row) => [row.token_hash, row]));
  return tokenHashes.map((hash) => byHash.get(hash));
}

/** Returns a function that gives the user of a live session, and prolongs that session. */
export function sessionResumer(database: Database) {
  // Requests that arrive together share one query. Nothing is cached, so a sign-out holds on every
  // server at once.
  const sessions = new DataLoader((hashes: readonly string[]) => findSessions(database, hashes), {
    cache: false,
    maxBatchSize: 1_000,
    batchScheduleFn: setImmediate,
  });

  return async (token: string, now: number): Promise<User | undefined> => {
    const row = await sessions.load(hashSecret(token));
    if (!row || row.expires_at.getTime() <= now) {
      return undefined;
    }
    // At most one write a day, so that requests stay reads.
    if (row.expires_at.getTime() < now + SESSION_LIFETIME - DAY) {
      await database
        .updateTable("sessions")
        .set({ expires_at: new Date(now + SESSION_LIFETIME) })
        .where("token_hash", "=", row.token_hash)
        .execute();
    }
    return toUser(row);
  };
}

export async function endSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom("sessions").where("token_hash", "=", hashSecret(token)).execute();
}
