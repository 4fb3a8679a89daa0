import type { KeyObject } from "node:crypto";
import { SignJWT } from "jose";
import { openIdProvider, type Issuer } from "./open-id";
import type { SignInProvider } from "./provider";

export interface AppleCredentials {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const APPLE_DOMAINS = ["icloud.com", "me.com", "mac.com", "privaterelay.appleid.com"];

export function appleProvider(
  { clientId, teamId, keyId, privateKey }: AppleCredentials,
  issuer: Issuer = { url: "https://appleid.apple.com" }
): SignInProvider {
  return openIdProvider({
    id: "apple",
    issuer,
    clientId,
    clientSecret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: keyId })
        .setIssuer(teamId)
        .setSubject(clientId)
        .setAudience(issuer.url)
        .setIssuedAt()
        .setExpirationTime("5 minutes")
        .sign(privateKey),
    // Apple gives an e-mail address only to those who take the answer as a form.
    parameters: { response_mode: "form_post" },
    hostsDomain: (domain) => APPLE_DOMAINS.includes(domain),
  });
}
