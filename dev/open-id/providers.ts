import { generateKeyPairSync } from "node:crypto";
import { jwtVerify } from "jose";
import { appleProvider } from "@/server/sign-in/apple";
import { googleProvider } from "@/server/sign-in/google";
import type { SignInProvider } from "@/server/sign-in/provider";
import { startIssuer, type LocalIssuer } from "./issuer";
import { addLoginPage } from "./login-page";

/** The stand-in for Google hosts this domain, as Google Workspace would. */
const WORKSPACE_DOMAIN = "gleanleaf.test";
export const TEST_LOGIN = `learner@${WORKSPACE_DOMAIN}`;

export interface LocalProviders {
  /** The server's real Google and Apple clients, pointed at the local issuers. */
  providers: SignInProvider[];
  /** Claims that replace the usual ones, by the address typed at the provider. */
  claims: Map<string, object>;
  close: () => Promise<void>;
}

/** Like Apple, takes only a signed JWT as the client secret, and does not offer PKCE. */
function actAsApple(issuer: LocalIssuer): SignInProvider {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const { clientId } = issuer.client;
  const teamId = "LOCALTEAM";
  const expected = { issuer: teamId, subject: clientId, audience: issuer.url };
  issuer.provider.Client.prototype.compareClientSecret = async (secret) => {
    await jwtVerify(secret, publicKey, { ...expected, requiredClaims: ["iat", "exp"] });
    return true;
  };
  issuer.provider.use(async (context, next) => {
    await next();
    if (context.path === "/.well-known/openid-configuration") {
      context.body = { ...(context.body as object), code_challenge_methods_supported: undefined };
    }
  });
  return appleProvider({ clientId, teamId, keyId: "LOCALKEY", privateKey }, issuer);
}

/** Stand-ins for Google and Apple, for the server at `publicUrl`. */
export async function startLocalProviders(
  publicUrl: string,
  host = "127.0.0.1"
): Promise<LocalProviders> {
  const claims = new Map<string, object>();
  const google = await startIssuer({
    host,
    callbackUrl: `${publicUrl}/auth/social/google/callback`,
    claims: (email) => ({
      email,
      email_verified: true,
      hd: email.endsWith(`@${WORKSPACE_DOMAIN}`) ? WORKSPACE_DOMAIN : undefined,
      ...claims.get(email),
    }),
  });
  const apple = await startIssuer({
    host,
    callbackUrl: `${publicUrl}/auth/social/apple/callback`,
    claims: (email) => ({ email, email_verified: "true", ...claims.get(email) }),
  });
  addLoginPage(google.provider, "Google", TEST_LOGIN);
  addLoginPage(apple.provider, "Apple", "learner@privaterelay.appleid.com");

  return {
    providers: [googleProvider(google.client, google), actAsApple(apple)],
    claims,
    async close() {
      await Promise.all([google.close(), apple.close()]);
    },
  };
}
