import { sql } from "kysely";
import type { TableName } from "@/domain/records";
import type { Changes, SyncRecord } from "@/domain/sync/wire";
import type { Database } from "@/server/database/database";
import type { Row } from "./tables";

const PARENT_KINDS: Partial<Record<TableName, TableName>> = { words: "notes", notes: "folders" };

/** The few rows of an account that one request needs, so that its cost is not the account's size. */
export function createTree(database: Database, userId: string) {
  const rows = new Map<string, Row>();

  /** Fetches rows with their ancestors, and with the words that they were merged into. */
  async function load(ids: (string | null)[]): Promise<void> {
    const missing = [...new Set(ids)].filter((id) => id !== null && !rows.has(id));
    if (missing.length === 0) {
      return;
    }
    // As subqueries these stay index look-ups; as joins they may be planned as a scan of the account.
    const byId = sql`FROM records WHERE user_id = ${userId} AND id = related.id LIMIT 1`;
    const found = await sql<Row>`
      WITH RECURSIVE related (id) AS (
        SELECT unnest(${missing}::uuid[])
        UNION SELECT (SELECT coalesce(merged_into, parent_id) ${byId}) FROM related
      )
      SELECT found.* FROM related, LATERAL (SELECT * ${byId}) AS found`.execute(database);
    found.rows.filter(({ id }) => !rows.has(id)).forEach((row) => rows.set(row.id, row));
  }

  /** The row that pushes to `id` apply to. */
  function survivorOf(id: string): Row | undefined {
    let row = rows.get(id);
    while (row?.merged_into) {
      row = rows.get(row.merged_into);
    }
    return row;
  }

  /** A parent that has not arrived yet deletes nothing. */
  function isDeleted(row: Row): boolean {
    if (!row.content || row.content.deletedAt !== null) {
      return true;
    }
    const parent = rows.get(row.parent_id ?? "");
    return parent !== undefined && parent.kind === PARENT_KINDS[row.kind] && isDeleted(parent);
  }

  function toChanges(changed: Row[]): Changes {
    const lists: Record<TableName, SyncRecord[]> = { folders: [], notes: [], words: [] };
    const purgedIds: string[] = [];
    for (const row of changed) {
      if (row.content) {
        lists[row.kind].push({ ...row.content, deleted: isDeleted(row) });
      } else {
        purgedIds.push(row.id);
      }
    }
    return { ...lists, purgedIds } as Changes;
  }

  return { rows, load, survivorOf, isDeleted, toChanges };
}
