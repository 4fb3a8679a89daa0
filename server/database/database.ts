import { Kysely, PostgresDialect } from "kysely";
import { Pool } from "pg";
import { MINUTE, SECOND } from "@/domain/clock";
import type { Tables } from "./tables";

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export function openDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // A server that dies in a transaction must not keep an account's row locked.
    idle_in_transaction_session_timeout: MINUTE,
  });
  // An unheard "error" event would end the process. The pool replaces a broken connection by
  // itself, and the query that was using it fails with its own error.
  const ignore = () => {};
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
