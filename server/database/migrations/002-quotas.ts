import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE term_usage (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      day integer NOT NULL,
      terms integer NOT NULL
    );

    CREATE TABLE scan_usage (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      fingerprint text NOT NULL,
      day integer NOT NULL,
      attempts integer NOT NULL,
      failures integer NOT NULL,
      PRIMARY KEY (user_id, fingerprint)
    );
  `.execute(database);
}
