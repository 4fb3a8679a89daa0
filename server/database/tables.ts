import type { AccountTables } from "@/server/accounts/tables";
import type { SignInTables } from "@/server/sign-in/tables";

/** Every table. Each feature declares its own. */
export type Tables = AccountTables & SignInTables;
