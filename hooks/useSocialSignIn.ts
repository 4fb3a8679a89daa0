import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { SignInProviderId, SocialReturnError } from "@/domain/account";
import { SECOND, systemClock } from "@/domain/clock";
import { visitProvider } from "@/services/account/provider-visit";
import { RequestError } from "@/services/api";
import { signInWithTicket, type AwaitedCode } from "@/store/sign-in";
import { useSignInProvidersQuery } from "@/store/views/sign-in";

import { useAttempt } from "./useAttempt";
import { useAppDispatch } from "./useStore";

const RETRY_DELAY = 3 * SECOND;

/** The providers that the server has. It is asked until it answers. */
function useProviders(): SignInProviderId[] {
  const { data = [], isError, isFetching, refetch } = useSignInProvidersQuery();
  useEffect(
    () =>
      isError && !isFetching ? systemClock.after(RETRY_DELAY, () => void refetch()) : undefined,
    [isError, isFetching, refetch]
  );
  return data;
}

/** Signing in with Google or Apple. Their answer arrives in the route's parameters. */
export function useSocialSignIn(onCodeNeeded: (awaited: AwaitedCode) => void) {
  const dispatch = useAppDispatch();
  const providers = useProviders();
  const { ticket, error } = useLocalSearchParams<{ ticket?: string; error?: SocialReturnError }>();

  const returning = useAttempt(async (returned: string) => {
    const awaited = await dispatch(signInWithTicket(returned));
    if (awaited) {
      onCodeNeeded(awaited);
    }
  });
  const leaving = useAttempt(async (provider: SignInProviderId) => {
    returning.clear();
    router.setParams({ ticket: undefined, error: undefined });
    const answer = await visitProvider(provider);
    if (answer) {
      router.setParams(answer);
    }
  });

  const redeem = useEffectEvent(returning.run);
  useEffect(() => {
    if (ticket) {
      void redeem(ticket);
    }
  }, [ticket]);

  const refusal = error && error !== "cancelled" ? new RequestError(error) : null;
  return {
    providers,
    start: leaving.run,
    isReturning: returning.isBusy,
    error: leaving.error ?? returning.error ?? refusal,
  };
}
