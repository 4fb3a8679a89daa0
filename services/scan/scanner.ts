import { createScan, deleteScan, readScans, requeueScan, setScanState } from "@/database/scans";
import { MINUTE, SECOND } from "@/domain/clock";
import type { Scan } from "@/domain/scan-review";

import { createLoop, type Worker, type WorkerParts } from "../worker";
import type { PhotoStore } from "./photo";
import { readPage } from "./read-page";

const FIRST_RETRY_DELAY = 5 * SECOND;
const LONGEST_RETRY_DELAY = 10 * MINUTE;

export interface Scanner extends Worker {
  /** Keeps the image at `uri` and queues it to be read. Answers with the new scan's id. */
  add: (uri: string, target: Pick<Scan, "noteId" | "lang">) => Promise<string>;
  retry: (id: string) => Promise<void>;
  discard: (id: string) => Promise<void>;
  photoUri: PhotoStore["uriOf"];
}

/** Has each kept photo read as soon as the server can, newest first. */
export function createScanner(parts: WorkerParts, photos: PhotoStore): Scanner {
  const { notebook, clock, isOnline } = parts;
  const backOffs = new Map<string, { delay: number; until: number }>();

  // The app may have been killed between saving a photo and its scan, or removing them.
  async function removeStrayPhotos() {
    const scans = await notebook.read(readScans);
    const strays = (await photos.ids()).filter((id) => !scans.some((scan) => scan.id === id));
    await Promise.all(strays.map(photos.remove));
  }
  const tidied = removeStrayPhotos().catch(console.error);

  function dueAt({ id, state }: Scan): number {
    if (state.kind === "ready" || state.kind === "refused") {
      return Infinity;
    }
    return state.kind === "overLimit" ? state.until : (backOffs.get(id)?.until ?? 0);
  }

  async function read(scan: Scan) {
    const state = await readPage(parts, scan, await photos.formPartOf(scan.id));
    if (state.kind === "delayed") {
      const last = backOffs.get(scan.id);
      const delay = last ? Math.min(2 * last.delay, LONGEST_RETRY_DELAY) : FIRST_RETRY_DELAY;
      backOffs.set(scan.id, { delay, until: clock.now() + delay });
    }
    await notebook.write((transaction) => setScanState(transaction, scan.id, state));
  }

  const loop = createLoop(clock, async () => {
    await tidied;
    const scans = isOnline() ? await notebook.read(readScans) : [];
    const now = clock.now();
    const due = scans.find((scan) => dueAt(scan) <= now);
    if (due) {
      await read(due);
      return 0;
    }
    const next = Math.min(...scans.map(dueAt));
    return next === Infinity ? null : next - now;
  });

  return {
    // A wake from outside means that the connection or the app is back, so nothing need wait.
    wake() {
      backOffs.clear();
      return loop.wake();
    },
    stop: loop.stop,
    photoUri: photos.uriOf,
    async add(uri, target) {
      await tidied;
      const id = await photos.keep(uri);
      await notebook.write((transaction) => createScan(transaction, { id, ...target }));
      void loop.wake();
      return id;
    },
    async retry(id) {
      await notebook.write((transaction) => requeueScan(transaction, id));
      backOffs.delete(id);
      void loop.wake();
    },
    async discard(id) {
      await notebook.write((transaction) => deleteScan(transaction, id));
      await photos.remove(id);
    },
  };
}
