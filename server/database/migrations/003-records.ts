import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE records (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      changed_at bigint NOT NULL,
      kind text NOT NULL CHECK (kind IN ('folders', 'notes', 'words')),
      parent_id uuid,
      updated_at text COLLATE "C" NOT NULL,
      identity_key text COLLATE "C",
      delete_received_at timestamptz,
      merged_into uuid,
      content json,
      PRIMARY KEY (id, user_id),
      UNIQUE (user_id, changed_at)
    );
    CREATE INDEX ON records (parent_id, user_id, identity_key)
      WHERE content IS NOT NULL AND delete_received_at IS NULL;
    CREATE INDEX ON records (user_id)
      WHERE content IS NOT NULL AND delete_received_at IS NULL AND kind = 'notes';
    CREATE INDEX ON records (user_id, delete_received_at) WHERE delete_received_at IS NOT NULL;
  `.execute(database);
}
