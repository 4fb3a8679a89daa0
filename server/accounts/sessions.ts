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

/** The user of a live session, which this use prolongs. */
export async function resumeSession(
  database: Database,
  token: string,
  now: number
): Promise<User | undefined> {
  const tokenHash = hashSecret(token);
  const row = await database
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .selectAll("users")
    .select("sessions.expires_at")
    .where("token_hash", "=", tokenHash)
    .executeTakeFirst();
  if (!row || row.expires_at.getTime() <= now) {
    return undefined;
  }
  // At most one write a day, so that requests stay reads.
  if (row.expires_at.getTime() < now + SESSION_LIFETIME - DAY) {
    await database
      .updateTable("sessions")
      .set({ expires_at: new Date(now + SESSION_LIFETIME) })
      .where("token_hash", "=", tokenHash)
      .execute();
  }
  return toUser(row);
}

export async function endSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom("sessions").where("token_hash", "=", hashSecret(token)).execute();
}
