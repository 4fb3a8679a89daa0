import { Migrator, type Migration } from "kysely";
import type { Database } from "./database";
import * as accounts from "./migrations/001-accounts";
import * as quotas from "./migrations/002-quotas";
import * as records from "./migrations/003-records";
import * as purgedWithParent from "./migrations/004-purged-with-parent";

const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-quotas": quotas,
  "003-records": records,
  "004-purged-with-parent": purgedWithParent,
};

/** Brings the schema up to date. A lock in PostgreSQL makes servers that start together take turns. */
export async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
