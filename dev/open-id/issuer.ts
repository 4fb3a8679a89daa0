import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { interactionPolicy, Provider, type KoaContextWithOIDC } from "oidc-provider";
import { allowInsecureRequests } from "openid-client";
import type { Issuer } from "@/server/sign-in/open-id";
import { memoryStorage } from "./storage";

export interface LocalIssuer extends Issuer {
  provider: Provider;
  client: { clientId: string; clientSecret: string };
  close: () => Promise<void>;
}

interface IssuerOptions {
  host: string;
  callbackUrl: string;
  /** The ID token's claims for the address that was typed, which is also its subject. */
  claims: (email: string) => object;
}

const LIFETIME_SECONDS = 600;
const KEPT_KINDS = ["AccessToken", "Grant", "IdToken", "Interaction", "Session"];

function askWhoEachTime() {
  const { Check, Prompt } = interactionPolicy;
  const nobodyYet = new Check("no_account", "Who?", ({ oidc }) => !oidc.session?.accountId);
  return [new Prompt({ name: "select_account", requestable: true }, nobodyYet)];
}

async function grantWithoutAsking({ oidc }: KoaContextWithOIDC) {
  const { client, session } = oidc;
  const grant = new oidc.provider.Grant({
    clientId: client?.clientId,
    accountId: session?.accountId,
  });
  grant.addOIDCScope("openid email");
  await grant.save();
  return grant;
}

/** A real OpenID provider on a free port, with our server as its one client. */
export async function startIssuer(options: IssuerOptions): Promise<LocalIssuer> {
  const server = createServer().listen(0, options.host);
  await once(server, "listening");
  const url = `http://${options.host}:${(server.address() as AddressInfo).port}`;
  const client = { clientId: "gleanleaf", clientSecret: randomUUID() };
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

  const provider = new Provider(url, {
    adapter: memoryStorage,
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: [options.callbackUrl],
        token_endpoint_auth_method: "client_secret_post",
      },
    ],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    interactions: { policy: askWhoEachTime() },
    loadExistingGrant: grantWithoutAsking,
    expiresWithSession: () => false,
    ttl: Object.fromEntries(KEPT_KINDS.map((kind) => [kind, LIFETIME_SECONDS])),
    claims: { email: ["email", "email_verified", "hd"] },
    // Google and Apple both put the address in the ID token.
    conformIdTokenClaims: false,
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ ...options.claims(accountId), sub: accountId }),
    }),
  });
  // Composed for each request, so that middleware added after this point counts.
  server.on("request", (request, response) => void provider.callback()(request, response));

  return {
    url,
    options: { execute: [allowInsecureRequests] },
    provider,
    client,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
