import { sql } from "kysely";
import type { Stamp, TableName } from "@/domain/records";
import type { SyncRecord } from "@/domain/sync/wire";

/** A folder, note or word, with copies of the parts that queries need or that outlast a purge. */
export interface Row {
  id: string;
  kind: TableName;
  parent_id: string | null;
  updated_at: Stamp;
  /** Set on words that have no `deletedAt`. */
  identity_key: string | null;
  /** Set on records that have a `deletedAt`. */
  delete_received_at: Date | null;
  /** The word that this one was a duplicate of. */
  merged_into: string | null;
  /** Purged for an ancestor's delete, not for one of its own. */
  purged_with_parent: boolean;
  /** Null once purged or merged. Its `deleted` is the record's own state, not its parent's. */
  content: SyncRecord | null;
}

export interface SyncTables {
  records: Row & {
    user_id: string;
    /** The server's time of the last change, in milliseconds. It rises strictly within an account. */
    changed_at: string;
  };
}

/** Neither purged nor deleted itself, whatever became of its parent. */
export const IS_LIVE = sql<boolean>`content IS NOT NULL AND delete_received_at IS NULL`;
