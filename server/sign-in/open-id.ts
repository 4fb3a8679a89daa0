import * as openId from "openid-client";
import type { SignInProviderId } from "@/domain/account";
import type { SignInProvider } from "./provider";

export interface Issuer {
  url: string;
  options?: openId.DiscoveryRequestOptions;
}

interface OpenIdClient {
  id: SignInProviderId;
  issuer: Issuer;
  clientId: string;
  clientSecret: () => Promise<string>;
  /** Added to the authorization request. */
  parameters: Record<string, string>;
  hostsDomain: (domain: string, claims: openId.IDToken) => boolean;
}

const TIMEOUT_SECONDS = 10;

/** OpenID Connect's authorization code flow. */
export function openIdProvider(client: OpenIdClient): SignInProvider {
  const { id, issuer, clientId, parameters } = client;

  // Asked anew for each step, so a provider that was away needs no restart here.
  async function discover() {
    const options = { timeout: TIMEOUT_SECONDS, ...issuer.options };
    const secret = openId.ClientSecretPost(await client.clientSecret());
    return openId.discovery(new URL(issuer.url), clientId, undefined, secret, options);
  }

  return {
    id,

    async authorizationUrl(callbackUrl, { state, nonce, codeVerifier }) {
      const configuration = await discover();
      return openId.buildAuthorizationUrl(configuration, {
        ...parameters,
        redirect_uri: callbackUrl,
        scope: "openid email",
        state,
        nonce,
        ...(configuration.serverMetadata().supportsPKCE() && {
          code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
          code_challenge_method: "S256",
        }),
      });
    },

    async identify(answer, { state, nonce, codeVerifier }) {
      const configuration = await discover();
      const tokens = await openId.authorizationCodeGrant(configuration, answer, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: configuration.serverMetadata().supportsPKCE() ? codeVerifier : undefined,
      });
      // With an expected nonce, the grant fails unless there is an ID token.
      const claims = tokens.claims() as openId.IDToken;
      const email = typeof claims.email === "string" ? claims.email : undefined;
      const domain = email?.split("@").at(-1)?.toLowerCase() ?? "";
      // Apple may write the flag as a string.
      const isVerified = claims.email_verified === true || claims.email_verified === "true";
      const hostsMailbox = isVerified && client.hostsDomain(domain, claims);
      return { subject: claims.sub, email, hostsMailbox };
    },
  };
}
