import type { AccountTables } from "@/server/accounts/tables";
import type { QuotaTables } from "@/server/quota/tables";
import type { SignInTables } from "@/server/sign-in/tables";
import type { SyncTables } from "@/server/sync/tables";

/** Every table. Each feature declares its own. */
export type Tables = AccountTables & QuotaTables & SignInTables & SyncTables;
