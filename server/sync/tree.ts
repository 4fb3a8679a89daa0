import { sql } from "kysely";
import type { TableName } from "@/domain/records";
import type { Changes, SyncRecord } from "@/domain/sync/wire";
import type { Database } from "@/server/database/database";
import type { Row } from "./tables";

const PARENT_KINDS: Partial<Record<TableName, TableName>> = { words: "notes", notes: "folders" };

/** The few rows of an account that one request needs, so that its cost is not the account's size. */
export function createTree(database: Database, userId: string) {
  const rows = new Map<string, Row>();
  const askedIds = new Set<string | null>([null]);

  /** Fetches rows with their ancestors, and with the words that they were merged into. */
  async function load(ids: (string | null)[]): Promise<void> {
    const wanted = [...new Set(ids)].filter((id) => !askedIds.has(id));
    if (wanted.length === 0) {
      return;
    }
    wanted.forEach((id) => askedIds.add(id));
    // With its LIMIT this stays one index look-up an id; a plain join may scan the whole account.
    const found = await sql<Row>`
      SELECT found.* FROM unnest(${wanted}::uuid[]) AS wanted,
      LATERAL (SELECT * FROM records WHERE user_id = ${userId} AND id = wanted LIMIT 1) AS found
    `.execute(database);
    found.rows.forEach((row) => rows.set(row.id, row));
    await load(found.rows.map((row) => row.merged_into ?? row.parent_id));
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
