import type { SignInProviderId } from "@/domain/account";
import { listProviders } from "@/services/account/sign-in";

import { viewResult } from "./base";
import { serverViews } from "./server";

export const { useSignInProvidersQuery } = serverViews.injectEndpoints({
  endpoints: (build) => ({
    signInProviders: build.query<SignInProviderId[], void>({
      queryFn: () => viewResult(listProviders()),
    }),
  }),
});
