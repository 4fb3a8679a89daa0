import { sql, type RawBuilder } from "kysely";
import type { TableName } from "@/domain/records";
import { parentIdOf, type SyncRecord } from "@/domain/sync/wire";
import { identityKey } from "@/domain/word-identity";
import type { Database } from "@/server/database/database";
import type { Row } from "./tables";
import { createTree } from "./tree";

/** One account's rows, open for writing. */
export type Ledger = ReturnType<typeof createLedger>;

function createLedger(database: Database, userId: string, now: number) {
  const tree = createTree(database, userId);
  const changedIds = new Set<string>();
  const unsaved = new Map<string, Row>();

  /** The n-th row that a statement changes gets this plus n, even if the server's clock went back. */
  const lastChange = sql`
    (SELECT greatest(${now}::bigint, max(changed_at)) FROM records WHERE user_id = ${userId})`;

  function toRow(kind: TableName, content: SyncRecord): Row {
    const stored = tree.rows.get(content.id);
    const isSameDelete = stored?.content?.deletedAt === content.deletedAt;
    const receivedAt = isSameDelete ? stored.delete_received_at : new Date(now);
    return {
      id: content.id,
      kind,
      parent_id: parentIdOf(content),
      updated_at: content.updatedAt,
      identity_key: "term" in content && !content.deletedAt ? identityKey(content) : null,
      delete_received_at: content.deletedAt ? receivedAt : null,
      merged_into: null,
      content,
    };
  }

  function put(row: Row): void {
    tree.rows.set(row.id, row);
    unsaved.set(row.id, row);
    changedIds.add(row.id);
  }

  async function save(): Promise<void> {
    if (unsaved.size === 0) {
      return;
    }
    const rows = JSON.stringify([...unsaved.values()]);
    unsaved.clear();
    await sql`
      INSERT INTO records (user_id, changed_at,
        id, kind, parent_id, updated_at, identity_key, delete_received_at, merged_into, content)
      SELECT ${userId}, ${lastChange} + ordinality,
        id, kind, parent_id, updated_at, identity_key, delete_received_at, merged_into, content
      FROM json_populate_recordset(NULL::records, ${rows}) WITH ORDINALITY
      ON CONFLICT (id, user_id) DO UPDATE SET
        changed_at = excluded.changed_at,
        parent_id = excluded.parent_id,
        updated_at = excluded.updated_at,
        identity_key = excluded.identity_key,
        delete_received_at = excluded.delete_received_at,
        merged_into = excluded.merged_into,
        content = excluded.content`.execute(database);
  }

  /** Runs a statement that sees every `put` so far. */
  async function query<Result>(statement: RawBuilder<Result>): Promise<Result[]> {
    await save();
    return (await statement.execute(database)).rows;
  }

  return { ...tree, userId, lastChange, changedIds, toRow, put, save, query };
}

/**
 * Runs `work` in one transaction that holds the user's row, so that an account's changes commit in
 * the order of their times and a pull can skip none. Returns undefined if the account is gone.
 */
export function writeAccount<Result>(
  database: Database,
  userId: string,
  now: number,
  work: (ledger: Ledger) => Promise<Result>
): Promise<Result | undefined> {
  return database.transaction().execute(async (transaction) => {
    const lock = sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`;
    if ((await lock.execute(transaction)).rows.length === 0) {
      return undefined;
    }
    const ledger = createLedger(transaction, userId, now);
    const result = await work(ledger);
    await ledger.save();
    return result;
  });
}
