import type {
  CodeRequest,
  EmailConfirmation,
  ProviderList,
  SignedIn,
  SignInProviderId,
  SocialRequest,
  VerifyRequest,
} from "@/domain/account";

import { createApi } from "../api";
import { SERVER_ADDRESS } from "../device/server-address";

const api = createApi({ baseUrl: SERVER_ADDRESS });

export function requestCode(data: CodeRequest): Promise<void> {
  return api({ method: "POST", url: "/auth/code", data });
}

export function verifyCode(data: VerifyRequest): Promise<SignedIn> {
  return api({ method: "POST", url: "/auth/verify", data });
}

export async function listProviders(): Promise<SignInProviderId[]> {
  const { providers } = await api<ProviderList>({ url: "/auth/providers" });
  return providers;
}

export function redeemTicket(data: SocialRequest): Promise<SignedIn | EmailConfirmation> {
  return api({ method: "POST", url: "/auth/social", data });
}
