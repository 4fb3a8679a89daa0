import type { Stamp } from "@/domain/records";
import { toStamp } from "@/domain/stamps";
import type { PullAnswer } from "@/domain/sync/wire";
import type { Database } from "@/server/database/database";
import { createTree } from "./tree";

const RECORDS_PER_PAGE = 1_000;

export async function readPage(
  database: Database,
  userId: string,
  since: Stamp
): Promise<PullAnswer> {
  const changes = database
    .selectFrom("records")
    .where("user_id", "=", userId)
    .where("changed_at", ">", String(Date.parse(since)));
  const rows = await changes.selectAll().orderBy("changed_at").limit(RECORDS_PER_PAGE).execute();
  const { count } =
    rows.length < RECORDS_PER_PAGE
      ? { count: rows.length }
      : await changes.select(database.fn.countAll().as("count")).executeTakeFirstOrThrow();
  const remaining = Number(count) - rows.length;

  const tree = createTree(database, userId);
  await tree.load(rows.map((row) => row.parent_id));
  const last = rows.at(-1);
  return {
    ...tree.toChanges(rows),
    cursor: last ? toStamp(Number(last.changed_at)) : since,
    hasMore: remaining > 0,
    remaining,
  };
}
