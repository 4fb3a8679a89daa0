import { emailRule, type SocialReturnError } from "@/domain/account";
import { MINUTE } from "@/domain/clock";
import { hashSecret, newSecret } from "@/server/accounts/secrets";
import type { ServerParts } from "@/server/parts";
import { findIdentityOwner } from "./identities";
import type { SignInProvider } from "./provider";
import { refusal } from "./refusal";
import type { SignInTables } from "./tables";
import { issueTicket } from "./tickets";

/** What the app finds in the query of its return address. */
export type VisitOutcome = { ticket: string } | { error: SocialReturnError };
type Visit = SignInTables["social_attempts"] & { state: string };

const VISIT_LIFETIME = 10 * MINUTE;
// The standard's word for it, and Apple's.
const CANCELLATIONS = ["access_denied", "user_cancelled_authorize"];

function callbackUrl(publicUrl: string, provider: SignInProvider): string {
  return `${publicUrl}/auth/social/${provider.id}/callback`;
}

/** Records that a browser is leaving for the provider, and returns where it must go. */
export async function beginVisit(
  { database, clock, publicUrl }: ServerParts,
  provider: SignInProvider,
  { challenge, returnTo }: { challenge: string; returnTo: string }
): Promise<string> {
  const secrets = { state: newSecret(), nonce: newSecret(), codeVerifier: newSecret() };
  const destination = await provider.authorizationUrl(callbackUrl(publicUrl, provider), secrets);
  await database
    .insertInto("social_attempts")
    .values({
      state_hash: hashSecret(secrets.state),
      provider: provider.id,
      nonce: secrets.nonce,
      code_verifier: secrets.codeVerifier,
      challenge,
      return_to: returnTo,
      expires_at: new Date(clock.now() + VISIT_LIFETIME),
    })
    .execute();
  return destination.href;
}

/** The visit that `state` names, which can be taken only once. */
export async function takeVisit(
  { database }: ServerParts,
  provider: SignInProvider,
  state: string
): Promise<Visit> {
  const row = await database
    .deleteFrom("social_attempts")
    .where("state_hash", "=", hashSecret(state))
    .where("provider", "=", provider.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => refusal("ticket_invalid"));
  return { ...row, state };
}

export async function finishVisit(
  { database, clock, publicUrl }: ServerParts,
  provider: SignInProvider,
  visit: Visit,
  answer: URLSearchParams
): Promise<VisitOutcome> {
  if (CANCELLATIONS.includes(answer.get("error") ?? "")) {
    return { error: "cancelled" };
  }
  if (visit.expires_at.getTime() <= clock.now()) {
    return { error: "provider_failed" };
  }
  const claimed = await provider.identify(
    new URL(`${callbackUrl(publicUrl, provider)}?${answer}`),
    { state: visit.state, nonce: visit.nonce, codeVerifier: visit.code_verifier }
  );
  const identity = { provider: provider.id, subject: claimed.subject };
  const owner = await findIdentityOwner(database, identity);
  const { value: email, error } = emailRule.required().validate(owner?.email ?? claimed.email);
  if (error) {
    return { error: "email_missing" };
  }
  // The provider vouched for the address as it wrote it, not for one that it normalises to.
  const hostsMailbox = claimed.hostsMailbox && claimed.email?.toLowerCase() === email;
  const content = { ...identity, email, hosts_mailbox: hostsMailbox, challenge: visit.challenge };
  return { ticket: await issueTicket(database, content, clock.now()) };
}
