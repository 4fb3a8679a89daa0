import { uneditedFields, withoutMachineText } from "@/domain/entry";
import { ENTRY_FIELDS } from "@/domain/records";
import { allRecords, parentIdOf, type RecordLists, type SyncRecord } from "@/domain/sync/wire";
import { identityKey } from "@/domain/word-identity";
import { createFakeClock } from "@/test/helpers/clock";
import { createDevice } from "@/test/helpers/device";
import { placeholderItem } from "@/test/helpers/placeholder-ai";
import { startTestServer, type TestServer } from "@/test/helpers/server";
import { pull } from "@/test/helpers/wire-records";

import { playHistory, type Setting } from "./random-history";

const RUNS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 12) }, (_value, seed) => ({
  seed,
  isSkewed: seed % 4 > 0,
}));

const clock = createFakeClock();
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

function expectSound(records: RecordLists) {
  const byId = new Map(allRecords(records).map((record) => [record.id, record]));
  function expectRightlyPlaced(record: SyncRecord, parentId = parentIdOf(record)) {
    const parent = byId.get(parentId ?? "");
    expect(parent?.id ?? null).toBe(parentId);
    if (parent?.deletedAt) {
      expect(record.updatedAt <= parent.deletedAt).toBe(true);
    } else if (parent) {
      expectRightlyPlaced(record, parentIdOf(parent));
    }
  }
  [...byId.values()]
    .filter(({ deletedAt }) => !deletedAt)
    .forEach((one) => expectRightlyPlaced(one));

  const kept = records.words.filter(({ deletedAt }) => !deletedAt);
  expect(new Set(kept.map((word) => word.noteId + identityKey(word))).size).toBe(kept.length);
  for (const word of records.words) {
    for (const field of uneditedFields(word)) {
      expect([null, [], placeholderItem(word)[field]]).toContainEqual(word[field]);
    }
    const typed = ENTRY_FIELDS.filter((field) => String(word[field]).startsWith("typed"));
    expect(word.editedFields).toEqual(typed);
  }
}

/** The settings of each field, with those made on a duplicate counted for the word that remains. */
async function groupByField(userId: string, settings: Setting[]) {
  const rows = await server.database
    .selectFrom("records")
    .select(["id", "merged_into"])
    .where("user_id", "=", userId)
    .execute();
  function lineage(id: string): string[] {
    const next = rows.find((row) => row.id === id)?.merged_into;
    return next ? [...lineage(next), id] : [id];
  }
  const groups = new Map<string, { ids: string[]; field: string; history: Setting[] }>();
  for (const setting of settings) {
    const ids = lineage(setting.id);
    const key = `${ids[0]} ${setting.field}`;
    const group = groups.get(key);
    groups.set(key, {
      ids: [...ids, ...(group?.ids ?? [])],
      field: setting.field,
      history: [...(group?.history ?? []), setting],
    });
  }
  return [...groups.values()];
}

test.each(RUNS)("three devices end equal, with the last typed text (seed $seed)", async (run) => {
  const { account, devices, settings, expiredIds } = await playHistory(server, clock, run);
  const newcomer = await createDevice(server.url, account);
  // The first round may leave a device with purged records that the server wants back.
  for (const device of devices) {
    await device.sync();
  }
  for (const device of [...devices, ...devices, newcomer]) {
    expect(await device.sync()).toMatchObject({ state: "synced" });
  }

  const records = await newcomer.records();
  for (const device of devices) {
    expect(await device.records()).toEqual(records);
    expect(await device.library()).toEqual(await newcomer.library());
    expect(await device.unsent()).toBe(0);
  }
  expect(new Set(allRecords(await pull(account)))).toEqual(new Set(allRecords(records)));
  expectSound(records);

  expect(settings.filter(({ stamp, replaced = "" }) => stamp <= replaced)).toEqual([]);
  const asTyped = allRecords({ ...records, words: records.words.map(withoutMachineText) });
  const groups = await groupByField(account.user.id, settings);
  for (const { ids, field, history } of groups) {
    if (!ids.some((id) => expiredIds.has(id))) {
      // Between devices that had not seen each other's text, wrong clocks decide which is the last.
      const last = run.isSkewed
        ? history.filter(({ stamp }) => history.every((other) => other.stamp <= stamp))
        : history.slice(-1);
      const record = asTyped.find(({ id }) => id === ids[0]);
      expect(last.map(({ value }) => value)).toContainEqual(record?.[field as keyof SyncRecord]);
    }
  }
});
