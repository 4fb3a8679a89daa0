import { openIdProvider, type Issuer } from "./open-id";
import type { SignInProvider } from "./provider";

export interface GoogleCredentials {
  clientId: string;
  clientSecret: string;
}

export function googleProvider(
  { clientId, clientSecret }: GoogleCredentials,
  issuer: Issuer = { url: "https://accounts.google.com" }
): SignInProvider {
  return openIdProvider({
    id: "google",
    issuer,
    clientId,
    clientSecret: async () => clientSecret,
    // Without it, whoever signs out cannot choose another Google account.
    parameters: { prompt: "select_account" },
    // `hd` marks an account of Google Workspace.
    hostsDomain: (domain, claims) => domain === "gmail.com" || Boolean(claims.hd),
  });
}
