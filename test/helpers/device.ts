import { saveServerUser } from "@/database/account";
import { readLibrary } from "@/database/library";
import type { Notebook } from "@/database/notebook";
import { selectRecords } from "@/database/select";
import { countUnsent } from "@/database/sync-outbox";
import { readNoteWords } from "@/database/words";
import type { SignedIn } from "@/domain/account";
import type { RecordLists } from "@/domain/sync/wire";
import { createApi, RequestError, type Api } from "@/services/api";
import type { SyncStatus } from "@/services/sync/status";
import { createSyncWorker } from "@/services/sync/worker";
import type { WorkerParts } from "@/services/worker";

import { createFakeClock, type FakeClock } from "./clock";
import { createDisk, openTestNotebook } from "./notebook";

/** Stands between a device and the server. `call` is such as "POST /sync/push". */
export type Network = <Answer>(send: () => Promise<Answer>, call: string) => Promise<Answer>;

export const soundNetwork: Network = (send) => send();

/** The server does its part, and the device never hears of it. */
export const losingReplies: Network = async (send) => {
  await send();
  throw new RequestError("timeout");
};

/** Runs `work` while the answer to each `call` is on its way back. */
export function during(call: string, work: () => Promise<unknown>): Network {
  return async (send, made) => {
    const answer = await send();
    if (made === call) {
      await work();
    }
    return answer;
  };
}

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

/** The app without its screens: real SQLite, real HTTP and the real sync worker, on a fake clock. */
export async function createDevice(
  baseUrl: string,
  { token, user }: SignedIn,
  { clock = createFakeClock(), newId }: { clock?: FakeClock; newId?: () => string } = {}
) {
  const disk = await createDisk();
  const http = createApi({ baseUrl, token });
  const link = { isOnline: false, network: soundNetwork };
  const calls: string[] = [];
  const statuses: SyncStatus[] = [];
  const api: Api = (request) => {
    const call = `${request.method ?? "GET"} ${request.url}`;
    calls.push(call);
    return link.network(() => http(request), call);
  };

  async function launch() {
    const notebook = await openTestNotebook({ clock, disk, newId });
    const parts: WorkerParts = { notebook, api, clock, isOnline: () => link.isOnline };
    return { parts, worker: createSyncWorker(parts, (status) => statuses.push(status)) };
  }
  let app = await launch();
  const read: Notebook["read"] = (work) => app.parts.notebook.read(work);
  const write: Notebook["write"] = (work) => app.parts.notebook.write(work);
  await write((transaction) => saveServerUser(transaction, user));

  return {
    clock,
    /** Offline unless a test says otherwise, so that only `sync` decides who is first. */
    link,
    calls,
    statuses,
    read,
    write,
    app: () => app,
    /** Connects for one attempt, and tells how it ended. */
    async sync(network = soundNetwork) {
      const before = { ...link };
      Object.assign(link, { isOnline: true, network });
      await app.worker.wake();
      Object.assign(link, before);
      return statuses.at(-1);
    },
    /** Keeps nothing but the database. */
    async restart() {
      app.worker.stop();
      await app.parts.notebook.close();
      app = await launch();
    },
    unsent: () => read(countUnsent),
    library: () => read(readLibrary),
    words: (noteId: string) => read((reader) => readNoteWords(reader, noteId)),
    records: (): Promise<RecordLists> =>
      read(async (reader) => ({
        folders: await selectRecords(reader, "folders", "ORDER BY id"),
        notes: await selectRecords(reader, "notes", "ORDER BY id"),
        words: await selectRecords(reader, "words", "ORDER BY id"),
      })),
  };
}
