import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      native_lang text NOT NULL,
      study_lang text NOT NULL,
      speech_rate double precision NOT NULL,
      tutorial_done boolean NOT NULL,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE sign_in_codes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      email text NOT NULL,
      code_hash text,
      salt text NOT NULL,
      tries integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_codes (email, id);

    CREATE TABLE identities (
      provider text NOT NULL,
      subject text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (provider, subject)
    );
    CREATE INDEX ON identities (user_id);

    CREATE TABLE social_attempts (
      state_hash text PRIMARY KEY,
      provider text NOT NULL,
      nonce text NOT NULL,
      code_verifier text NOT NULL,
      challenge text NOT NULL,
      return_to text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE social_tickets (
      ticket_hash text PRIMARY KEY,
      challenge text NOT NULL,
      provider text NOT NULL,
      subject text NOT NULL,
      email text NOT NULL,
      hosts_mailbox boolean NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE identity_links (
      link_hash text PRIMARY KEY,
      provider text NOT NULL,
      subject text NOT NULL,
      email text NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `.execute(database);
}
