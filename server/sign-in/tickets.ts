import type { EmailConfirmation, SignedIn, SocialRequest } from "@/domain/account";
import { MINUTE } from "@/domain/clock";
import { hashSecret, newSecret } from "@/server/accounts/secrets";
import { startSession } from "@/server/accounts/sessions";
import { findOrCreateUser } from "@/server/accounts/users";
import type { Database } from "@/server/database/database";
import { findIdentityOwner, joinIdentity, offerLink } from "./identities";
import { refusal } from "./refusal";
import type { SignInTables } from "./tables";

type TicketContent = Omit<SignInTables["social_tickets"], "ticket_hash" | "expires_at">;

export async function issueTicket(
  database: Database,
  content: TicketContent,
  now: number
): Promise<string> {
  const ticket = newSecret();
  await database
    .insertInto("social_tickets")
    .values({ ...content, ticket_hash: hashSecret(ticket), expires_at: new Date(now + MINUTE) })
    .execute();
  return ticket;
}

/** A ticket travels in an address that others may see, so it is worthless without the verifier. */
export function redeemTicket(
  database: Database,
  { ticket, verifier, settings }: SocialRequest,
  now: number
): Promise<SignedIn | EmailConfirmation> {
  return database.transaction().execute(async (transaction) => {
    const identity = await transaction
      .deleteFrom("social_tickets")
      .where("ticket_hash", "=", hashSecret(ticket))
      .where("challenge", "=", hashSecret(verifier))
      .where("expires_at", ">", new Date(now))
      .returningAll()
      .executeTakeFirstOrThrow(() => refusal("ticket_invalid"));

    const owner = await findIdentityOwner(transaction, identity);
    if (owner) {
      return startSession(transaction, owner, now);
    }
    if (!identity.hosts_mailbox) {
      return offerLink(transaction, identity, now);
    }
    const user = await findOrCreateUser(transaction, identity.email, settings, now);
    await joinIdentity(transaction, identity, user);
    return startSession(transaction, user, now);
  });
}
