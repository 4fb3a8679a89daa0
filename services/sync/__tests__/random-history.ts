import { createFolder } from "@/database/folders";
import { DAY, HOUR, MINUTE } from "@/domain/clock";
import { NotebookError } from "@/domain/notebook-error";
import type { Stamp } from "@/domain/records";
import { allRecords, type RecordLists } from "@/domain/sync/wire";
import { RequestError } from "@/services/api";
import { purgeExpired } from "@/server/sync/purge";
import { createFakeClock, type FakeClock } from "@/test/helpers/clock";
import { createDevice, type Network, type TestDevice } from "@/test/helpers/device";
import { seedNote } from "@/test/helpers/notebook";
import { createRandom } from "@/test/helpers/random";
import type { TestServer } from "@/test/helpers/server";
import { pull } from "@/test/helpers/wire-records";

import { actAtRandom } from "./random-actions";

const STEPS = 120;

/** One field as a learner set it. */
export interface Setting {
  id: string;
  field: string;
  value: unknown;
  stamp: Stamp;
  /** The stamp of the setting that the learner saw, and replaced. */
  replaced?: Stamp;
}

function settingsIn(records: RecordLists): Setting[] {
  return allRecords(records).flatMap((record) =>
    Object.entries<Stamp>(record.editedAt).map(([field, stamp]) => {
      return { id: record.id, field, value: record[field as keyof typeof record], stamp };
    })
  );
}

/** Three devices work and sync at random, over a bad network. Nothing is settled at the end. */
export async function playHistory(
  server: TestServer,
  serverClock: FakeClock,
  { seed, isSkewed }: { seed: number; isSkewed: boolean }
) {
  const random = createRandom(seed);
  const account = await server.signIn();
  const devices: TestDevice[] = [];
  for (const skew of isSkewed ? [0, -HOUR, DAY] : [0, 0, 0]) {
    const clock = createFakeClock(serverClock.now() + skew);
    devices.push(await createDevice(server.url, account, { clock, newId: random.uuid }));
  }
  /** In the order in which they really happened. */
  const settings: Setting[] = [];
  /** What the server showed as deleted when a purge ran. */
  const expiredIds = new Set<string>();

  function passTime(time: number) {
    [serverClock, ...devices.map(({ clock }) => clock)].forEach((clock) => clock.advance(time));
  }

  async function act(device: TestDevice) {
    passTime(MINUTE / 10);
    const before = await device.records();
    await device
      .write((transaction) => actAtRandom(transaction, random, before))
      .catch((error: unknown) => expect(error).toBeInstanceOf(NotebookError));
    const earlier = settingsIn(before);
    for (const setting of settingsIn(await device.records())) {
      const seen = earlier.find(({ id, field }) => id === setting.id && field === setting.field);
      if (seen?.stamp !== setting.stamp) {
        settings.push({ ...setting, replaced: seen?.stamp });
      }
    }
  }

  function badNetwork(device: TestDevice): Network {
    return async (send) => {
      const answer = await send();
      if (random.chance(15)) {
        await act(device);
      }
      if (random.chance(4)) {
        await device.restart();
        throw new RequestError("unreachable");
      }
      return random.chance(10) ? Promise.reject(new RequestError("timeout")) : answer;
    };
  }

  async function passAMonth() {
    const deleted = allRecords(await pull(account)).filter((record) => record.deleted);
    deleted.forEach(({ id }) => expiredIds.add(id));
    passTime(31 * DAY);
    await purgeExpired(server.database, serverClock.now());
  }

  const founder = random.pick(devices);
  const folder = await founder.write((transaction) => createFolder(transaction, "Folder"));
  await seedNote(founder.app().parts.notebook, ["sol", "mar"], { lang: "es", folderId: folder.id });
  for (const device of [founder, ...devices]) {
    await device.sync();
  }
  for (let step = 0; step < STEPS; step++) {
    const device = random.pick(devices);
    await (random.chance(25) ? device.sync(badNetwork(device)) : act(device));
    if (random.chance(1)) {
      await passAMonth();
    }
  }
  return { account, devices, settings, expiredIds };
}
