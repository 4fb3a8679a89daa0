import { randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { sql } from "kysely";
import { SIGN_IN_CODE } from "@/domain/account";
import { HOUR, MINUTE, SECOND } from "@/domain/clock";
import { newSecret } from "@/server/accounts/secrets";
import type { Database } from "@/server/database/database";
import { refusal } from "./refusal";

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** A slow hash, because a fast one of a million possible codes is undone in a second. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, 32)).toString("hex");
}

/** Makes the requests for one address take turns, across all servers. */
function withAddressLock<Result>(
  database: Database,
  email: string,
  work: (transaction: Database) => Promise<Result>
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
    return work(transaction);
  });
}

/** Takes one of the address's codes for this hour. The row cannot sign anyone in yet. */
function reserveCode(database: Database, email: string, now: number) {
  return withAddressLock(database, email, async (transaction) => {
    const recent = await transaction
      .selectFrom("sign_in_codes")
      .select("created_at")
      .where("email", "=", email)
      .where("created_at", ">", new Date(now - HOUR))
      .orderBy("created_at")
      .execute();
    const blocking = recent.at(-SIGN_IN_CODE.perHour);
    if (blocking) {
      const wait = blocking.created_at.getTime() + HOUR - now;
      throw refusal("too_many_codes", Math.ceil(wait / SECOND));
    }
    return transaction
      .insertInto("sign_in_codes")
      .values({ email, salt: newSecret(), created_at: new Date(now) })
      .returning(["id", "salt"])
      .executeTakeFirstOrThrow();
  });
}

/**
 * The code replaces the previous one only once `deliver` succeeds. So a failed mail costs the
 * learner nothing, and gives nobody tries that the hourly limit does not count.
 */
export async function issueCode(
  database: Database,
  email: string,
  now: number,
  deliver: (code: string) => Promise<void>
): Promise<void> {
  const { id, salt } = await reserveCode(database, email, now);
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, "0");
  const hash = await hashCode(code, salt);
  try {
    await deliver(code);
  } catch (error) {
    await database.deleteFrom("sign_in_codes").where("id", "=", id).execute();
    throw error;
  }
  await withAddressLock(database, email, (transaction) =>
    transaction
      .updateTable("sign_in_codes")
      .set({ code_hash: sql`CASE WHEN id = ${id} THEN ${hash} END` })
      .where("email", "=", email)
      .execute()
  );
}

/** Uses the code up and runs `signIn`, in one transaction: if either fails, neither happened. */
export async function redeemCode<Result>(
  database: Database,
  { email, code }: { email: string; code: string },
  now: number,
  signIn: (transaction: Database) => Promise<Result>
): Promise<Result> {
  // The try is counted before the code is looked at, so guesses sent at once gain nothing.
  const live = await database
    .updateTable("sign_in_codes")
    .set({ tries: sql`tries + 1` })
    .where("email", "=", email)
    .where("code_hash", "is not", null)
    .where("created_at", ">", new Date(now - SIGN_IN_CODE.minutes * MINUTE))
    .returningAll()
    .executeTakeFirst();
  if (!live) {
    throw refusal("code_expired");
  }
  if (live.tries > SIGN_IN_CODE.tries || (await hashCode(code, live.salt)) !== live.code_hash) {
    throw refusal(live.tries < SIGN_IN_CODE.tries ? "wrong_code" : "too_many_tries");
  }
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("sign_in_codes")
      .set({ code_hash: null })
      .where("id", "=", live.id)
      .where("code_hash", "is not", null)
      .returning("id")
      .executeTakeFirstOrThrow(() => refusal("code_expired"));
    return signIn(transaction);
  });
}
