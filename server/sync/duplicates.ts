import { sql } from "kysely";
import type { Word } from "@/domain/records";
import { mergeDuplicates } from "@/domain/sync/merge";
import type { Ledger } from "./ledger";
import { IS_LIVE, type Row } from "./tables";

/** Leaves one row for each word that `arrivals` brought into a note that already had it. */
export async function mergeArrivals(ledger: Ledger, arrivals: Row[]): Promise<void> {
  if (arrivals.length === 0) {
    return;
  }
  const noteIds = arrivals.map((row) => row.parent_id);
  const keys = arrivals.map((row) => row.identity_key);
  const groups = await ledger.query(sql<{ ids: string[] }>`
    SELECT DISTINCT ids FROM unnest(${noteIds}::uuid[], ${keys}::text[]) AS arrival (note_id, key),
    LATERAL (
      SELECT array_agg(id ORDER BY changed_at) AS ids FROM records
      WHERE user_id = ${ledger.userId} AND parent_id = note_id AND identity_key = key AND ${IS_LIVE}
      HAVING count(*) > 1
    ) AS duplicates`);
  await ledger.load(groups.flatMap(({ ids }) => ids));

  for (const { ids } of groups) {
    const rows = ids.flatMap((id) => ledger.rows.get(id) ?? []);
    const survivor = rows.map((row) => row.content as Word).reduce(mergeDuplicates);
    ledger.put(ledger.toRow("words", survivor));
    for (const row of rows.filter(({ id }) => id !== survivor.id)) {
      ledger.put({ ...row, content: null, identity_key: null, merged_into: survivor.id });
    }
  }
}
