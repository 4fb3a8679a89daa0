import Joi from "joi";
import {
  INTERFACE_LANGUAGES,
  MEANING_LANGUAGES,
  STUDY_LANGUAGES,
  type InterfaceLanguage,
} from "./languages";
import { SPEECH_RATE } from "./limits";
import type { AccountSettings, User } from "./records";

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5, perHour: 10 } as const;

export const SIGN_IN_PROVIDERS = ["google", "apple"] as const;
export type SignInProviderId = (typeof SIGN_IN_PROVIDERS)[number];

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  nativeLang: "en",
  studyLang: "en",
  speechRate: SPEECH_RATE.normal,
  tutorialDone: false,
};

// NFKC turns what a Japanese or Chinese keyboard types (ａ＠ｂ, １２３) into plain characters.
export const emailRule = Joi.string()
  .normalize("NFKC")
  .trim()
  .lowercase()
  .max(254)
  .email({ tlds: false });

export const codeRule = Joi.string()
  .normalize("NFKC")
  .replace(/[\s-]/g, "")
  .length(SIGN_IN_CODE.digits)
  .pattern(/^\d+$/, "digits");

export const accountSettingsRule = Joi.object<Partial<AccountSettings>>({
  nativeLang: Joi.string().valid(...MEANING_LANGUAGES),
  studyLang: Joi.string().valid(...STUDY_LANGUAGES),
  speechRate: Joi.number().min(SPEECH_RATE.slowest).max(SPEECH_RATE.fastest),
  tutorialDone: Joi.boolean(),
});

/** The body of `POST /auth/code`. */
export interface CodeRequest {
  email: string;
  /** The language of the e-mail; English if left out. */
  language?: InterfaceLanguage;
}

export const codeRequestRule = Joi.object<CodeRequest>({
  email: emailRule.required(),
  language: Joi.string().valid(...INTERFACE_LANGUAGES),
});

/** The body of `POST /auth/verify`. */
export interface VerifyRequest {
  email: string;
  code: string;
  /** Used only when the account is new. */
  settings?: Partial<AccountSettings>;
  /** From `EmailConfirmation`: joins the waiting Google or Apple identity to this account. */
  link?: string;
}

export const verifyRequestRule = Joi.object<VerifyRequest>({
  email: emailRule.required(),
  code: codeRule.required(),
  settings: accountSettingsRule,
  link: Joi.string().max(128),
});

/** The body of `POST /auth/social`. */
export interface SocialRequest {
  ticket: string;
  verifier: string;
  /** Used only when the account is new. */
  settings?: Partial<AccountSettings>;
}

export const socialRequestRule = Joi.object<SocialRequest>({
  ticket: Joi.string().max(128).required(),
  verifier: Joi.string().max(128).required(),
  settings: accountSettingsRule,
});

export interface SignedIn {
  token: string;
  user: User;
}

/** What `POST /auth/social` answers when the provider does not host the mailbox that it named. */
export interface EmailConfirmation {
  confirmEmail: string;
  link: string;
}

/** The answer of `GET /auth/providers`. */
export interface ProviderList {
  providers: SignInProviderId[];
}

/** The `error` that a failed Google or Apple sign-in adds to the app's return address. */
export type SocialReturnError = "cancelled" | "provider_failed" | "email_missing";

export type SignInErrorCode =
  | "invalid_request"
  | "wrong_code"
  | "code_expired"
  | "too_many_tries"
  | "too_many_codes"
  | "rate_limited"
  | "email_refused"
  | "mail_unavailable"
  | "ticket_invalid";
