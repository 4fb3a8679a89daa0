import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { createURL, parse, type QueryParams } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import type { SignInProviderId } from "@/domain/account";

import { SERVER_ADDRESS } from "../device/server-address";

/** The verifier is stored, since the web page unloads and Android may end the app meanwhile. */
const STORAGE_KEY = "signInVerifier";

/**
 * Sends the learner to Google or Apple. On Android and the web the return link reaches the router
 * by itself. iOS hands it to the caller alone, so there this resolves with the link's parameters.
 */
export async function visitProvider(provider: SignInProviderId): Promise<QueryParams | null> {
  const verifier = randomUUID() + randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, verifier);
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  const returnTo = createURL("sign-in");
  const query = new URLSearchParams({ challenge, returnTo }).toString();
  const start = `${SERVER_ADDRESS}/auth/social/${provider}/start?${query}`;

  // A pop-up would lose its opener to the provider's cross-origin policy.
  if (Platform.OS === "web") {
    window.location.assign(start);
    return null;
  }
  const result = await openAuthSessionAsync(start, returnTo);
  return Platform.OS === "ios" && result.type === "success" ? parse(result.url).queryParams : null;
}

/** Gives the verifier of the last visit once, and null when this device is waiting for none. */
export async function takeVerifier(): Promise<string | null> {
  const verifier = await AsyncStorage.getItem(STORAGE_KEY);
  await AsyncStorage.removeItem(STORAGE_KEY);
  return verifier;
}
