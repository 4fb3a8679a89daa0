import { createHmac } from "node:crypto";
import { sql } from "kysely";
import { LIMITS } from "@/domain/limits";
import { notSignedIn } from "@/server/accounts/authentication";
import type { Database } from "@/server/database/database";
import type { ServerParts } from "@/server/parts";
import { dailyLimitReached, dayOf } from "./day";
import type { QuotaTables } from "./tables";

const DAYS_OF_FREE_RETRIES = 7;
// Failures and retries cost the learner nothing, but each AI call costs the operator.
const AI_ATTEMPTS_PER_SCAN = 3;
const AI_ATTEMPTS_PER_DAY = AI_ATTEMPTS_PER_SCAN * LIMITS.scansPerDay;

type Usage = QuotaTables["scan_usage"];
type ScanKey = Pick<Usage, "user_id" | "fingerprint">;

export interface ScanPermit {
  /** False once only the server's own reader may be used. */
  mayUseAi: boolean;
}

function isCounted(usage: Usage): boolean {
  return usage.attempts > usage.failures;
}

async function startAttempt(transaction: Database, key: ScanKey, now: number): Promise<ScanPermit> {
  const today = dayOf(now);
  // The lock makes an account's scans take turns here, whichever server they reached.
  await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "=", key.user_id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notSignedIn);
  await transaction
    .deleteFrom("scan_usage")
    .where("user_id", "=", key.user_id)
    .where("day", "<", today - DAYS_OF_FREE_RETRIES)
    .execute();
  const rows = await transaction
    .selectFrom("scan_usage")
    .selectAll()
    .where("user_id", "=", key.user_id)
    .where((row) => row("day", "=", today).or("fingerprint", "=", key.fingerprint))
    .forUpdate()
    .execute();
  const todays = rows.filter((row) => row.day === today);
  const earlier = rows.find((row) => row.fingerprint === key.fingerprint);

  const isPaidFor = earlier && isCounted(earlier);
  if (!isPaidFor && todays.filter(isCounted).length >= LIMITS.scansPerDay) {
    const message = `An account can scan ${LIMITS.scansPerDay} pages a day.`;
    throw dailyLimitReached("scan_limit", message, now);
  }

  const fresh = { ...key, day: today, attempts: 0, failures: 0 };
  const before = isPaidFor || earlier?.day === today ? earlier : fresh;
  const usage = { ...before, attempts: before.attempts + 1 };
  await transaction
    .insertInto("scan_usage")
    .values(usage)
    .onConflict((conflict) => conflict.columns(["user_id", "fingerprint"]).doUpdateSet(usage))
    .execute();

  const aiAttemptsToday = todays
    .map((row) => Math.min(row.attempts, AI_ATTEMPTS_PER_SCAN))
    .reduce((sum, attempts) => sum + attempts, 0);
  return {
    mayUseAi: usage.attempts <= AI_ATTEMPTS_PER_SCAN && aiAttemptsToday < AI_ATTEMPTS_PER_DAY,
  };
}

/** Counts a scan against the account's day, unless `read` fails or this scan is counted already. */
export async function withScanQuota<Result>(
  { database, clock }: Pick<ServerParts, "database" | "clock">,
  { userId, scanId, image }: { userId: string; scanId: string; image: Buffer },
  read: (permit: ScanPermit) => Promise<Result>
): Promise<Result> {
  const fingerprint = createHmac("sha256", scanId).update(image).digest("base64url");
  const key = { user_id: userId, fingerprint };
  const permit = await database
    .transaction()
    .execute((transaction) => startAttempt(transaction, key, clock.now()));

  try {
    return await read(permit);
  } catch (error) {
    await database
      .updateTable("scan_usage")
      .set({ failures: sql`failures + 1` })
      .where((row) => row.and(key))
      .execute();
    throw error;
  }
}
