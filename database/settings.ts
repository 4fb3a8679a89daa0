import type { Reader, Transaction } from "./sql";

/** One typed value in the account's settings table. */
export function defineSetting<Value>(key: string) {
  return {
    read: async (reader: Reader): Promise<Value | null> => {
      const [row] = await reader.query<{ value: string }>(
        "SELECT value FROM settings WHERE key = ?",
        key
      );
      return row ? (JSON.parse(row.value) as Value | null) : null;
    },
    write: async (transaction: Transaction, value: Value | null): Promise<void> => {
      await transaction.query(
        "INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)",
        key,
        JSON.stringify(value)
      );
    },
  };
}
