import { sql } from "kysely";
import { LIMITS } from "@/domain/limits";
import type { Ledger } from "./ledger";
import { IS_LIVE, type Row } from "./tables";

/** Two devices may each fill a note or an account before they meet. */
const HEADROOM = 2;
const ACCOUNT = "account";

/** Returns a function that tells whether a row's change fits the limits, and counts it if so. */
export function trackRoom(ledger: Ledger) {
  const { userId } = ledger;
  const counted = new Map<string, number>();

  /** What a row takes up room in: a word in its note, a note in the account. */
  function placeOf(row: Row | undefined): string | null {
    if (row?.kind === "notes") {
      return ledger.isDeleted(row) ? null : ACCOUNT;
    }
    return row?.identity_key ? row.parent_id : null;
  }

  async function count(place: string): Promise<number> {
    const isThere =
      place === ACCOUNT
        ? sql`kind = 'notes' AND (
            SELECT delete_received_at FROM records WHERE user_id = ${userId} AND id = item.parent_id
          ) IS NULL`
        : sql`parent_id = ${place}`;
    const [row] = await ledger.query(sql<{ count: number }>`
      SELECT count(*)::integer FROM records AS item
      WHERE user_id = ${userId} AND ${IS_LIVE} AND ${isThere}`);
    return row?.count ?? 0;
  }

  return async (before: Row | undefined, after: Row): Promise<boolean> => {
    const [left, entered] = [placeOf(before), placeOf(after)];
    if (left === entered) {
      return true;
    }
    if (entered) {
      const taken = counted.get(entered) ?? (await count(entered));
      const limit = entered === ACCOUNT ? LIMITS.notesPerAccount : LIMITS.wordsPerNote;
      const fits = taken < HEADROOM * limit;
      counted.set(entered, taken + Number(fits));
      if (!fits) {
        return false;
      }
    }
    if (left && counted.has(left)) {
      counted.set(left, (counted.get(left) ?? 0) - 1);
    }
    return true;
  };
}
