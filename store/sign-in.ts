import i18next from "i18next";

import type { VerifyRequest } from "@/domain/account";
import { firstSupported, INTERFACE_LANGUAGES } from "@/domain/languages";
import type { AccountSettings } from "@/domain/records";
import { takeVerifier } from "@/services/account/provider-visit";
import { redeemTicket, requestCode, verifyCode } from "@/services/account/sign-in";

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

/** Ends a visit to Google or Apple. Resolves with a code to wait for, if one must confirm it. */
export function signInWithTicket(ticket: string): AppThunk<AwaitedCode | null> {
  return async (dispatch, getState) => {
    const verifier = await takeVerifier();
    if (verifier === null) {
      return null;
    }
    const answer = await redeemTicket({ ticket, verifier, settings: startingSettings(getState()) });
    if ("confirmEmail" in answer) {
      await sendCode(answer.confirmEmail);
      return { email: answer.confirmEmail, link: answer.link };
    }
    await dispatch(openAccount(answer.user.id, answer));
    return null;
  };
}
