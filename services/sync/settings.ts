import { readUser, saveServerUser, unsentSettings } from "@/database/account";
import { markSettingsSent } from "@/database/sync-outbox";
import { sameValue } from "@/domain/entry";
import type { User } from "@/domain/records";

import type { WorkerParts } from "../worker";

/** Sends only the settings changed here, so that those changed on another device stay. */
export async function syncSettings({ notebook, api }: WorkerParts): Promise<void> {
  const unsent = await notebook.read(unsentSettings.read);
  const user = await api<User>({
    url: "/account",
    ...(unsent && { method: "PATCH", data: unsent }),
  });
  if (unsent || !sameValue(user, await notebook.read(readUser))) {
    await notebook.write(async (transaction) => {
      await markSettingsSent(transaction, unsent ?? {});
      await saveServerUser(transaction, user);
    });
  }
}
