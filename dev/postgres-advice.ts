import { Client, DatabaseError } from "pg";
import { isDatabaseOutage } from "@/server/database/outage";
import { StartError } from "@/server/lifecycle";

const NOT_PERMITTED = "42501";

/** Turns a failure to reach or create the database into one line that says what to do. */
export function withAdvice(error: NodeJS.ErrnoException, url: string): Error {
  const { user, host, port } = new Client({ connectionString: url });
  const state = error instanceof DatabaseError ? error.code : undefined;
  if (state === NOT_PERMITTED) {
    return new StartError(
      `PostgreSQL does not let "${user}" create databases. On Debian: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`
    );
  }
  // pg itself fails, in SASL, when a password is asked for and it has none.
  if (state?.startsWith("28") || error.message.startsWith("SASL")) {
    return new StartError(
      `PostgreSQL refused the login "${user}". Check DATABASE_URL, or on Debian: sudo -u postgres createuser --createdb ${user}`
    );
  }
  if (isDatabaseOutage(error)) {
    return new StartError(
      `PostgreSQL does not answer at ${host}:${port}. Check DATABASE_URL, or start it (on Debian: sudo service postgresql start).`
    );
  }
  return error;
}
