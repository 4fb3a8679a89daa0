import { sameValue } from "@/domain/entry";
import type { TableName } from "@/domain/records";
import { mergeVersions } from "@/domain/sync/merge";
import { parentIdOf, type PushAnswer, type Rejection, type SyncRecord } from "@/domain/sync/wire";
import { mergeArrivals } from "./duplicates";
import type { Ledger } from "./ledger";
import { listWanted, reviveParents } from "./revival";
import { trackRoom } from "./room";
import type { Row } from "./tables";

export interface Pushed {
  kind: TableName;
  record: SyncRecord;
}

/** What a stored row becomes. It is returned itself when the push changes nothing. */
function nextRow(ledger: Ledger, stored: Row, record: SyncRecord): Row {
  const pushed = { ...record, id: stored.id };
  if (stored.content) {
    const merged = mergeVersions(stored.content, pushed);
    return sameValue(merged, stored.content) ? stored : ledger.toRow(stored.kind, merged);
  }
  const isLater = pushed.updatedAt > stored.updated_at;
  // A word that left its note on an absent device should not have been purged with that note.
  const wasMovedOut = "noteId" in pushed.editedAt && parentIdOf(pushed) !== stored.parent_id;
  if (!pushed.deleted && (isLater || (wasMovedOut && stored.purged_with_parent))) {
    return ledger.toRow(stored.kind, pushed);
  }
  return isLater ? { ...stored, updated_at: pushed.updatedAt, purged_with_parent: false } : stored;
}

export async function storePush(ledger: Ledger, pushes: Pushed[]): Promise<PushAnswer> {
  await ledger.load(pushes.flatMap(({ record }) => [record.id, parentIdOf(record)]));
  const takeRoom = trackRoom(ledger);
  const acceptedIds: string[] = [];
  const rejected: Rejection[] = [];
  const arrivals: Row[] = [];

  for (const { kind, record } of pushes) {
    const stored = ledger.survivorOf(record.id);
    if (stored && stored.kind !== kind) {
      rejected.push({ id: record.id, code: "invalid_record" });
      continue;
    }
    const row = stored ? nextRow(ledger, stored, record) : ledger.toRow(kind, record);
    if (!(await takeRoom(stored, row))) {
      rejected.push({ id: record.id, code: kind === "notes" ? "too_many_notes" : "note_full" });
      continue;
    }
    acceptedIds.push(record.id, row.id);
    if (row !== stored) {
      ledger.put(row);
    }
    const hasMoved =
      row.identity_key !== stored?.identity_key || row.parent_id !== stored.parent_id;
    if (row.identity_key && hasMoved) {
      arrivals.push(row);
    }
  }

  await mergeArrivals(ledger, arrivals);
  await reviveParents(ledger);
  const ids = new Set([...acceptedIds, ...ledger.changedIds]);
  const rows = [...ids].flatMap((id) => ledger.rows.get(id) ?? []);
  return { ...ledger.toChanges(rows), rejected, wanted: await listWanted(ledger, rows) };
}
