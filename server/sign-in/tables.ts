import type { Generated } from "kysely";
import type { SignInProviderId } from "@/domain/account";

export interface Identity {
  provider: SignInProviderId;
  subject: string;
}

export interface SignInTables {
  /** An address has at most one live code. Its other rows stay for an hour, to be counted. */
  sign_in_codes: {
    id: Generated<string>;
    email: string;
    /** Null until the code is sent, and again once it is used or replaced. */
    code_hash: string | null;
    salt: string;
    tries: Generated<number>;
    created_at: Date;
  };
  identities: Identity & { user_id: string };
  /** A visit to a provider that has not come back yet. */
  social_attempts: {
    state_hash: string;
    provider: SignInProviderId;
    nonce: string;
    code_verifier: string;
    challenge: string;
    return_to: string;
    expires_at: Date;
  };
  /** A provider's answer that the app has not redeemed yet. */
  social_tickets: Identity & {
    ticket_hash: string;
    challenge: string;
    email: string;
    hosts_mailbox: boolean;
    expires_at: Date;
  };
  /** An identity that waits for an e-mail code before it joins an account. */
  identity_links: Identity & { link_hash: string; email: string; expires_at: Date };
}
