import type { EmailConfirmation } from "@/domain/account";
import { HOUR } from "@/domain/clock";
import type { User } from "@/domain/records";
import { hashSecret, newSecret } from "@/server/accounts/secrets";
import { toUser } from "@/server/accounts/users";
import type { Database } from "@/server/database/database";
import type { Identity } from "./tables";

export async function findIdentityOwner(
  database: Database,
  { provider, subject }: Identity
): Promise<User | undefined> {
  const row = await database
    .selectFrom("identities")
    .innerJoin("users", "users.id", "identities.user_id")
    .selectAll("users")
    .where("provider", "=", provider)
    .where("subject", "=", subject)
    .executeTakeFirst();
  return row && toUser(row);
}

export async function joinIdentity(
  database: Database,
  { provider, subject }: Identity,
  user: User
): Promise<void> {
  await database
    .insertInto("identities")
    .values({ provider, subject, user_id: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Parks an identity until an e-mail code shows that its holder also reads mail at `email`. */
export async function offerLink(
  database: Database,
  { provider, subject, email }: Identity & { email: string },
  now: number
): Promise<EmailConfirmation> {
  const link = newSecret();
  await database
    .insertInto("identity_links")
    .values({
      link_hash: hashSecret(link),
      provider,
      subject,
      email,
      expires_at: new Date(now + HOUR),
    })
    .execute();
  return { confirmEmail: email, link };
}

/** A link that is stale, or is for another address, joins nothing; the code still signs in. */
export async function confirmLink(
  database: Database,
  link: string,
  user: User,
  now: number
): Promise<void> {
  const identity = await database
    .deleteFrom("identity_links")
    .where("link_hash", "=", hashSecret(link))
    .where("email", "=", user.email)
    .where("expires_at", ">", new Date(now))
    .returning(["provider", "subject"])
    .executeTakeFirst();
  if (identity) {
    await joinIdentity(database, identity, user);
  }
}
