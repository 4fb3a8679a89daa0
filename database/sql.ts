export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the notebook uses. */
export interface Connection {
  execAsync: (source: string) => Promise<void>;
  getAllAsync: <Row>(source: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

/** What a write touched. Views and workers name the topics that they depend on. */
export type Topic =
  | "library"
  | "counts"
  | "words"
  | `note:${string}`
  | "queue"
  | "unsent"
  | "settings"
  | "scans"
  | "tests";

export interface Reader {
  query: <Row>(source: string, ...parameters: SqlValue[]) => Promise<Row[]>;
}

export interface Transaction extends Reader {
  now: number;
  newId: () => string;
  /** Listeners hear of these once the transaction has committed. */
  announce: (...topics: Topic[]) => void;
}

/** `id IN ${LIST}` takes a whole list as one parameter, written with `JSON.stringify`. */
export const LIST = "(SELECT value FROM json_each(?))";

export async function inTransaction<Result>(
  connection: Connection,
  work: () => Promise<Result>
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
