import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE records ADD purged_with_parent boolean NOT NULL DEFAULT false;
    CREATE INDEX ON records (parent_id, user_id) WHERE purged_with_parent;
  `.execute(database);
}
