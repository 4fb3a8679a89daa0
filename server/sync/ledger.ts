import { sql, type RawBuilder } from "kysely";
import type { TableName } from "@/domain/records";
import { parentIdOf, type SyncRecord } from "@/domain/sync/wire";
import { identityKey } from "@/domain/word-identity";
import type { Database } from "@/server/database/database";
import type { Row } from "./tables";
import { createTree } from "./tree";

const COLUMN_NAMES: (keyof Row)[] = [
  "kind",
  "parent_id",
  "updated_at",
  "identity_key",
  "delete_received_at",
  "merged_into",
  "purged_with_parent",
  "content",
];
const COLUMNS = sql.raw(COLUMN_NAMES.join());
const NEW_VALUES = sql.raw(COLUMN_NAMES.map((name) => `excluded.${name}`).join());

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
      purged_with_parent: false,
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
      INSERT INTO records (user_id, id, changed_at, ${COLUMNS})
      SELECT ${userId}, id, ${lastChange} + ordinality, ${COLUMNS}
      FROM json_populate_recordset(NULL::records, ${rows}) WITH ORDINALITY
      ON CONFLICT (id, user_id)
      DO UPDATE SET (changed_at, ${COLUMNS}) = (excluded.changed_at, ${NEW_VALUES})
    `.execute(database);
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
