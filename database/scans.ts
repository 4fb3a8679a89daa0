import type { Scan, ScanState } from "@/domain/scan-review";
import { toStamp } from "@/domain/stamps";

import type { Reader, SqlValue, Transaction } from "./sql";

type ScanRow = Omit<Scan, "state"> & { state: string };

const UNREAD = JSON.stringify({ kind: "unread" } satisfies ScanState);

async function change(transaction: Transaction, source: string, ...parameters: SqlValue[]) {
  await transaction.query(source, ...parameters);
  transaction.announce("scans");
}

/** Newest first. */
export async function readScans(reader: Reader): Promise<Scan[]> {
  const rows = await reader.query<ScanRow>("SELECT * FROM scans ORDER BY rowid DESC");
  return rows.map((row) => ({ ...row, state: JSON.parse(row.state) as ScanState }));
}

export function createScan(
  transaction: Transaction,
  { id, noteId, lang }: Pick<Scan, "id" | "noteId" | "lang">
) {
  const values = [id, noteId, lang, toStamp(transaction.now), UNREAD];
  return change(transaction, "INSERT INTO scans VALUES (?, ?, ?, ?, ?)", ...values);
}

export function setScanState(transaction: Transaction, id: string, state: ScanState) {
  return change(transaction, "UPDATE scans SET state = ? WHERE id = ?", JSON.stringify(state), id);
}

export function requeueScan(transaction: Transaction, id: string) {
  const source = "UPDATE scans SET state = ? WHERE id = ? AND state ->> 'kind' = 'delayed'";
  return change(transaction, source, UNREAD, id);
}

export function setScanNote(transaction: Transaction, id: string, noteId: string) {
  return change(transaction, "UPDATE scans SET noteId = ? WHERE id = ?", noteId, id);
}

export function setScanSelection(transaction: Transaction, id: string, selected: string[]) {
  return change(
    transaction,
    "UPDATE scans SET state = json_replace(state, '$.review.selected', json(?)) WHERE id = ?",
    JSON.stringify(selected),
    id
  );
}

export function deleteScan(transaction: Transaction, id: string) {
  return change(transaction, "DELETE FROM scans WHERE id = ?", id);
}
