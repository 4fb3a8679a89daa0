import type { Clock } from "@/domain/clock";

import { migrate } from "./migrations";
import { inTransaction, type Connection, type Reader, type Topic, type Transaction } from "./sql";

/** One account's database. */
export interface Notebook {
  read: <Result>(work: (reader: Reader) => Promise<Result>) => Promise<Result>;
  /** All or nothing. `work` must not wait for the network or for another read or write. */
  write: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  subscribe: (listener: (topics: Topic[]) => void) => () => void;
  close: () => Promise<void>;
}

interface NotebookParts {
  connection: Connection;
  clock: Clock;
  newId: () => string;
}

export async function openNotebook({ connection, clock, newId }: NotebookParts): Promise<Notebook> {
  // A browser pays for each write to a file, so pages are large and scratch data stays in memory.
  await connection.execAsync("PRAGMA page_size = 16384; PRAGMA temp_store = MEMORY");
  // The cache (32 MB) holds a full account's indexes, which keeps search off the disk.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA cache_size = -32000");
  await migrate(connection);

  const listeners = new Set<(topics: Topic[]) => void>();
  const query: Reader["query"] = (source, ...parameters) =>
    connection.getAllAsync(source, parameters);

  // There is one connection, so work takes turns: nothing sees or joins half a transaction.
  let lastTurn: Promise<unknown> = Promise.resolve();
  function takeTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = lastTurn.then(work);
    lastTurn = result.catch(() => {});
    return result;
  }

  return {
    read: (work) => takeTurn(() => work({ query })),
    async write(work) {
      const touched = new Set<Topic>();
      const announce = (...topics: Topic[]) => topics.forEach((topic) => touched.add(topic));
      const result = await takeTurn(() =>
        inTransaction(connection, () => work({ query, now: clock.now(), newId, announce }))
      );
      if (touched.size > 0) {
        listeners.forEach((listener) => listener([...touched]));
      }
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => takeTurn(() => connection.closeAsync()),
  };
}
