import type { SignInProviderId } from "@/domain/account";

/** The one-time values that tie a provider's answer to the visit that asked for it. */
export interface VisitSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderIdentity {
  subject: string;
  email: string | undefined;
  /** The provider runs this mailbox itself, so its word on who owns the address is final. */
  hostsMailbox: boolean;
}

export interface SignInProvider {
  id: SignInProviderId;
  authorizationUrl: (callbackUrl: string, secrets: VisitSecrets) => Promise<URL>;
  /** `answer` is the callback address with the provider's parameters as its query. */
  identify: (answer: URL, secrets: VisitSecrets) => Promise<ProviderIdentity>;
}
