import type { RecordsByTable, Stamp, TableName } from "../records";

/** Parents first. */
export const TABLE_NAMES = ["folders", "notes", "words"] as const satisfies TableName[];

export type SyncRecord = RecordsByTable[TableName];

/** The body of `POST /sync/push`. */
export type RecordLists = { [Table in TableName]: RecordsByTable[Table][] };

export interface Changes extends RecordLists {
  /** Records that are gone for good: deleted long ago, or merged into another word. */
  purgedIds: string[];
}

export type RejectionCode = "invalid_record" | "note_full" | "too_many_notes";

export interface Rejection {
  /** Null for a record that came without one. */
  id: string | null;
  code: RejectionCode;
}

/** Purged with a parent that has since come back. A copy stamped `updatedAt` brings it back too. */
export interface WantedRecord {
  id: string;
  updatedAt: Stamp;
}

/** The pushed records as they are now stored, and whatever else the push changed. */
export interface PushAnswer extends Changes {
  rejected: Rejection[];
  wanted: WantedRecord[];
}

export interface PullAnswer extends Changes {
  /** The `since` of the next pull. */
  cursor: Stamp;
  hasMore: boolean;
  /** How many changes follow this page. */
  remaining: number;
}

export function allRecords(lists: RecordLists): SyncRecord[] {
  return [...lists.folders, ...lists.notes, ...lists.words];
}

export function changedIds(changes: Changes): string[] {
  return [...allRecords(changes).map(({ id }) => id), ...changes.purgedIds];
}

export function parentIdOf(record: SyncRecord): string | null {
  if ("noteId" in record) {
    return record.noteId;
  }
  return "folderId" in record ? record.folderId : null;
}
