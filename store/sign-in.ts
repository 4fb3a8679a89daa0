import i18next from "i18next";

import type { VerifyRequest } from "@/domain/account";
import { firstSupported, INTERFACE_LANGUAGES } from "@/domain/languages";
import type { AccountSettings } from "@/domain/records";
import { requestCode, verifyCode } from "@/services/account/sign-in";

import { openAccount } from "./account";
import type { AppState, AppThunk } from "./store";

/** Where a code was sent, and the Google or Apple identity that waits for it, if any. */
export type AwaitedCode = Pick<VerifyRequest, "email" | "link">;

function startingSettings({ preferences }: AppState): AccountSettings {
  const { nativeLang, studyLang, speechRate, tutorialDone } = preferences;
  return { nativeLang, studyLang, speechRate, tutorialDone };
}

export function sendCode(email: string): Promise<void> {
  return requestCode({ email, language: firstSupported([i18next.language], INTERFACE_LANGUAGES) });
}

export function signInWithCode(awaited: AwaitedCode, code: string): AppThunk {
  return async (dispatch, getState) => {
    const session = await verifyCode({ ...awaited, code, settings: startingSettings(getState()) });
    await dispatch(openAccount(session.user.id, session));
  };
}
