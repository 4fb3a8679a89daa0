import { setTimeout as sleep } from "node:timers/promises";

import { isWaiting, type TrackedWord } from "@/domain/enrichment";
import type { MeaningLanguage, StudyLanguage } from "@/domain/languages";
import type { EnrichmentPause } from "@/services/enrichment/pause";
import { createEnrichmentWorker } from "@/services/enrichment/worker";

import { createDevice } from "./device";
import { seedNote } from "./notebook";
import type { TestServer } from "./server";

/** Waits for background work. The test's own time limit ends a wait in vain. */
export async function until(condition: () => unknown): Promise<void> {
  while (!(await condition())) {
    await sleep(10, undefined, { ref: false });
  }
}

/** A device with one note and the real enrichment worker, and without sync. */
export async function createEnrichingDevice(
  server: TestServer,
  { lang = "en", nativeLang = "en" }: { lang?: StudyLanguage; nativeLang?: MeaningLanguage } = {}
) {
  const account = await server.signIn({ nativeLang });
  const device = await createDevice(server.url, account);
  const pauses: (EnrichmentPause | null)[] = [];

  function startWorker() {
    device.app().worker.stop();
    return createEnrichmentWorker(device.app().parts, (pause) => pauses.push(pause));
  }
  let worker = startWorker();
  device.link.isOnline = true;
  const note = await seedNote(device.app().parts.notebook, [], { lang });
  const words = () => device.words(note.id);
  const untilEvery = (holds: (word: TrackedWord) => unknown) =>
    until(async () => (await words()).every(holds));

  return {
    ...device,
    account,
    note,
    pauses,
    untilEvery,
    wake: () => worker.wake(),
    async restart() {
      worker.stop();
      await device.restart();
      worker = startWorker();
      await worker.wake();
    },
    /** The note's words, once none of them is waiting. */
    async filled() {
      await untilEvery((word) => !isWaiting(word));
      return words();
    },
  };
}
