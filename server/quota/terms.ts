import { sql } from "kysely";
import { LIMITS } from "@/domain/limits";
import type { ServerParts } from "@/server/parts";
import { dailyLimitReached, dayOf } from "./day";

/** Counts `terms` against the account's day before `work` runs, and gives them back if it fails. */
export async function withTermQuota<Result>(
  { database, clock }: Pick<ServerParts, "database" | "clock">,
  { userId, terms }: { userId: string; terms: number },
  work: () => Promise<Result>
): Promise<Result> {
  const now = clock.now();
  const total = sql<number>`excluded.terms +
    CASE WHEN term_usage.day < excluded.day THEN 0 ELSE term_usage.terms END`;
  // One statement, so calls that arrive together cannot all see room for themselves.
  const counted = await database
    .insertInto("term_usage")
    .values({ user_id: userId, day: dayOf(now), terms })
    .onConflict((conflict) =>
      conflict
        .column("user_id")
        .doUpdateSet({ day: sql`greatest(term_usage.day, excluded.day)`, terms: total })
        .where(total, "<=", LIMITS.enrichedTermsPerDay)
    )
    .returning("day")
    .executeTakeFirst();
  if (!counted) {
    const message = `An account can have ${LIMITS.enrichedTermsPerDay} terms filled in a day.`;
    throw dailyLimitReached("enrich_limit", message, now);
  }

  try {
    return await work();
  } catch (error) {
    await database
      .updateTable("term_usage")
      .set({ terms: sql`terms - ${terms}` })
      .where("user_id", "=", userId)
      .where("day", "=", counted.day)
      .execute();
    throw error;
  }
}
