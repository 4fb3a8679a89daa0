import { changeSettings } from "@/database/account";
import type { AccountSettings } from "@/domain/records";
import { writeNotebook } from "@/store/workspace";

export function saveSettings(changes: Partial<AccountSettings>) {
  return writeNotebook((transaction) => changeSettings(transaction, changes));
}
