import { sql } from "kysely";
import type { StudyLanguage } from "@/domain/languages";
import type { Folder, Note, Stamp } from "@/domain/records";
import { machineStamp, newRecord } from "@/domain/stamps";
import type { WantedRecord } from "@/domain/sync/wire";
import type { Ledger } from "./ledger";
import { IS_LIVE, type Row } from "./tables";

const RECOVERED = "Recovered";

/** The latest of the records whose nearest deleted ancestor is `row`. */
async function latestInside(ledger: Ledger, row: Row) {
  const liveRows = sql`FROM records WHERE user_id = ${ledger.userId} AND ${IS_LIVE}`;
  const [latest] = await ledger.query(sql<{ stamp: Stamp; lang: StudyLanguage }>`
    SELECT updated_at AS stamp, content ->> 'lang' AS lang
    FROM (
      SELECT ${row.id}::uuid AS id
      UNION ALL SELECT id ${liveRows} AND parent_id = ${row.id} AND kind = 'notes'
    ) AS holder, LATERAL (
      SELECT * ${liveRows} AND parent_id = holder.id ORDER BY updated_at DESC LIMIT 1
    ) AS child
    ORDER BY stamp DESC LIMIT 1`);
  return latest;
}

/** Stands in for a purged parent. It has no `editedAt`, so a name that a learner gave replaces its own. */
function recovered(row: Row, lang: StudyLanguage): Folder | Note {
  const record = newRecord(row.id, Date.parse(row.updated_at));
  return row.kind === "folders"
    ? { ...record, name: RECOVERED }
    : { ...record, folderId: row.parent_id, title: RECOVERED, lang };
}

/** Brings back each deleted parent that holds later work, and each purged one that holds any. */
export async function reviveParents(ledger: Ledger): Promise<void> {
  // Notes first: a note that comes back may bring its folder back too.
  const gone = ["notes", "folders"].flatMap((kind) =>
    [...ledger.rows.values()].filter((row) => row.kind === kind && row.content?.deletedAt !== null)
  );
  for (const row of gone) {
    const latest = await latestInside(ledger, row);
    if (latest && latest.stamp > (row.content?.deletedAt ?? "")) {
      const content = row.content ?? recovered(row, latest.lang);
      ledger.put(ledger.toRow(row.kind, { ...content, deletedAt: null, deleted: false }));
    }
  }
}

/** Without these, a note restored on an absent device would come back empty after its purge. */
export async function listWanted(ledger: Ledger, pushed: Row[]): Promise<WantedRecord[]> {
  const parents = pushed.filter((row) => row.kind !== "words" && !ledger.isDeleted(row));
  if (parents.length === 0) {
    return [];
  }
  const [ids, stamps] = [parents.map((row) => row.id), parents.map((row) => row.updated_at)];
  const wentWithParent = sql`user_id = ${ledger.userId} AND purged_with_parent`;
  const rows = await ledger.query(sql<Pick<Row, "id" | "updated_at">>`
    WITH children AS (
      SELECT id, updated_at
      FROM unnest(${ids}::uuid[], ${stamps}::text[]) AS parent (parent_id, stamp)
      JOIN records USING (parent_id) WHERE ${wentWithParent} AND updated_at < stamp
    )
    SELECT * FROM children
    UNION SELECT id, updated_at FROM records
    WHERE ${wentWithParent} AND parent_id IN (SELECT id FROM children)`);
  return rows.map((row) => ({ id: row.id, updatedAt: machineStamp(row.updated_at) }));
}
