import { sql } from "kysely";
import { DAY } from "@/domain/clock";
import { LIMITS } from "@/domain/limits";
import type { Database } from "@/server/database/database";
import { writeAccount, type Ledger } from "./ledger";
import { IS_LIVE } from "./tables";

// Children get the earlier times: a device that heard of the folder first would show its notes as
// live until the next page. A child that was deleted itself waits for its own 30 days.
function purgeAccount({ query, userId, lastChange }: Ledger, receivedBy: Date) {
  return query(sql`
    WITH RECURSIVE expired AS (
      SELECT id, kind, content ->> 'deletedAt' AS deleted_at, 0 AS depth FROM records
      WHERE user_id = ${userId} AND delete_received_at <= ${receivedBy}
      UNION ALL
      SELECT child.id, child.kind, deleted_at, depth + 1
      FROM expired JOIN records AS child ON child.parent_id = expired.id
      WHERE expired.kind <> 'words' AND user_id = ${userId} AND ${IS_LIVE}
    )
    UPDATE records SET
      content = NULL,
      identity_key = NULL,
      delete_received_at = NULL,
      purged_with_parent = depth > 0,
      updated_at = greatest(updated_at, deleted_at),
      changed_at = ${lastChange} + place
    FROM (SELECT *, row_number() OVER (ORDER BY depth DESC) AS place FROM expired) AS purged
    WHERE user_id = ${userId} AND records.id = purged.id`);
}

/** Erases what was deleted 30 days ago by the server's clock, down to ids, parents and stamps. */
export async function purgeExpired(database: Database, now: number): Promise<void> {
  const receivedBy = new Date(now - LIMITS.daysInRecentlyDeleted * DAY);
  const accounts = await database
    .selectFrom("records")
    .select("user_id")
    .distinct()
    .where("delete_received_at", "<=", receivedBy)
    .execute();
  for (const { user_id: userId } of accounts) {
    await writeAccount(database, userId, now, (ledger) => purgeAccount(ledger, receivedBy));
  }
}
