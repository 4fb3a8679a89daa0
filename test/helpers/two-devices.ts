import { createFolder } from "@/database/folders";
import { addWords } from "@/database/placement";
import type { Transaction } from "@/database/sql";
import { MINUTE } from "@/domain/clock";
import type { WordDraft } from "@/domain/words";

import { createDevice, type TestDevice } from "./device";
import { seedNote } from "./notebook";
import type { TestServer } from "./server";

/** A phone and a tablet that both have "cat" and "dog", in the note "Chapter 1" of a folder. */
export async function twoDevices(server: TestServer) {
  const account = await server.signIn();
  const phone = await createDevice(server.url, account);
  const tablet = await createDevice(server.url, account);
  const folder = await phone.write((transaction) => createFolder(transaction, "Animals"));
  const note = await seedNote(phone.app().parts.notebook, ["cat", "dog"], { folderId: folder.id });
  await phone.sync();
  await tablet.sync();

  /** Writes a minute after whatever came before, on either device. */
  function later<Result>(device: TestDevice, work: (transaction: Transaction) => Promise<Result>) {
    phone.clock.advance(MINUTE);
    tablet.clock.advance(MINUTE);
    return device.write(work);
  }

  return {
    account,
    phone,
    tablet,
    folderId: folder.id,
    /** As the phone shows it. */
    note,
    cat: await note.word("cat"),
    later,
    addLater: (device: TestDevice, ...drafts: Omit<WordDraft, "lang">[]) =>
      later(device, (transaction) =>
        addWords(
          transaction,
          note.id,
          drafts.map((draft) => ({ ...draft, lang: "en" }))
        )
      ),
    /** Syncs both, starting with `first`, and checks that they end equal. */
    meet: async (first: "phone" | "tablet" = "phone") => {
      for (const device of first === "phone" ? [phone, tablet, phone] : [tablet, phone, tablet]) {
        expect(await device.sync()).toMatchObject({ state: "synced" });
      }
      expect(await tablet.records()).toEqual(await phone.records());
      expect(await tablet.library()).toEqual(await phone.library());
    },
  };
}
