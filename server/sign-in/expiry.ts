import { HOUR } from "@/domain/clock";
import type { Database } from "@/server/database/database";

const EXPIRING_TABLES = [
  "sessions",
  "social_attempts",
  "social_tickets",
  "identity_links",
] as const;

/** Forgets what has been useless for an hour, and with it the addresses that never signed in. */
export async function forgetExpired(database: Database, now: number): Promise<void> {
  const anHourAgo = new Date(now - HOUR);
  await database.deleteFrom("sign_in_codes").where("created_at", "<", anHourAgo).execute();
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where("expires_at", "<", anHourAgo).execute();
  }
}
