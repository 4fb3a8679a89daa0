import { NotebookError } from "@/domain/notebook-error";
import type { AccountSettings, User } from "@/domain/records";

import { defineSetting } from "./settings";
import type { Reader, Transaction } from "./sql";

export const storedToken = defineSetting<string>("token");
/** The user as the server last described them. */
const storedUser = defineSetting<User>("user");
/** Settings changed on this device that the server has not confirmed. */
export const unsentSettings = defineSetting<Partial<AccountSettings>>("unsentSettings");

export async function readUser(reader: Reader): Promise<User> {
  const user = await storedUser.read(reader);
  if (!user) {
    throw new NotebookError("missing");
  }
  return { ...user, ...(await unsentSettings.read(reader)) };
}

export async function saveServerUser(transaction: Transaction, user: User): Promise<void> {
  await storedUser.write(transaction, user);
  transaction.announce("settings");
}

export async function changeSettings(transaction: Transaction, changes: Partial<AccountSettings>) {
  const earlier = await unsentSettings.read(transaction);
  await unsentSettings.write(transaction, { ...earlier, ...changes });
  transaction.announce("settings", "unsent");
}
