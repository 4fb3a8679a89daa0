import type { Selectable } from "kysely";
import { DEFAULT_ACCOUNT_SETTINGS } from "@/domain/account";
import type { AccountSettings, User } from "@/domain/records";
import type { Database } from "@/server/database/database";
import type { AccountTables } from "./tables";

export function toUser(row: Selectable<AccountTables["users"]>): User {
  return {
    id: row.id,
    email: row.email,
    nativeLang: row.native_lang,
    studyLang: row.study_lang,
    speechRate: row.speech_rate,
    tutorialDone: row.tutorial_done,
    createdAt: row.created_at.toISOString(),
  };
}

function toColumns<Settings extends Partial<AccountSettings>>(settings: Settings) {
  return {
    native_lang: settings.nativeLang as Settings["nativeLang"],
    study_lang: settings.studyLang as Settings["studyLang"],
    speech_rate: settings.speechRate as Settings["speechRate"],
    tutorial_done: settings.tutorialDone as Settings["tutorialDone"],
  };
}

/** The account of `email`. `settings` count only if it has to be created. */
export async function findOrCreateUser(
  database: Database,
  email: string,
  settings: Partial<AccountSettings> | undefined,
  now: number
): Promise<User> {
  const columns = toColumns({ ...DEFAULT_ACCOUNT_SETTINGS, ...settings });
  const row = await database
    .insertInto("users")
    .values({ email, created_at: new Date(now), ...columns })
    // An update that changes nothing, because DO NOTHING would return no row.
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function updateUser(
  database: Database,
  user: User,
  changes: Partial<AccountSettings>
): Promise<User | undefined> {
  if (Object.keys(changes).length === 0) {
    return user;
  }
  const row = await database
    .updateTable("users")
    .set(toColumns(changes))
    .where("id", "=", user.id)
    .returningAll()
    .executeTakeFirst();
  return row && toUser(row);
}

/** Rows that are keyed by the user go by cascade; those of sign-ins under way know only the address. */
export async function deleteUser(database: Database, user: User): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const table of ["sign_in_codes", "social_tickets", "identity_links"] as const) {
      await transaction.deleteFrom(table).where("email", "=", user.email).execute();
    }
    await transaction.deleteFrom("users").where("id", "=", user.id).execute();
  });
}
