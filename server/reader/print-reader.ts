import type { ScanLanguage, ScanResult } from "@/domain/scan";
import { ApiError } from "@/server/http/api-error";
import type { PageRequest, PageText } from "./messages";
import { tokensOfPage } from "./misreadings";
import { startReaderProcess, type ReaderProcess } from "./reader-process";

const RETRY_AFTER_SECONDS = 15;

export interface PrintReader {
  /** `image` comes from `prepareImage`. */
  read(image: Buffer, lang: ScanLanguage): Promise<ScanResult>;
  close(): Promise<void>;
}

interface ReaderLimits {
  /** How many pages may be in hand, the one being read included. */
  queueLength?: number;
  /** For one page, in milliseconds, not counting its wait in the queue. */
  timeout?: number;
}

/** Reads print without an AI, a page at a time, in a process that starts with the first page. */
export function createPrintReader({
  queueLength = 8,
  timeout = 60_000,
}: ReaderLimits = {}): PrintReader {
  let worker: ReaderProcess | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let pagesInHand = 0;
  let isClosed = false;

  async function readNow(request: PageRequest): Promise<PageText> {
    if (isClosed) {
      throw busy();
    }
    if (!worker?.isAlive()) {
      worker = startReaderProcess();
    }
    try {
      return await worker.read(request, timeout);
    } catch {
      await worker.stop();
      throw new ApiError(
        503,
        "reader_failed",
        "The server could not finish reading the page. Try again.",
        RETRY_AFTER_SECONDS
      );
    }
  }

  return {
    async read(image, lang) {
      if (pagesInHand >= queueLength) {
        throw busy();
      }
      pagesInHand++;
      const turn = queue.then(() => readNow({ image, lang })).finally(() => pagesInHand--);
      queue = turn.catch(() => undefined);
      const page = await turn;
      const tokens = await tokensOfPage(page);
      return { lang: page.lang, tokens, reader: "print", hardToRead: page.hardToRead };
    },
    async close() {
      isClosed = true;
      await worker?.stop();
    },
  };
}

function busy(): ApiError {
  return new ApiError(
    503,
    "reader_busy",
    "The server is busy with other pages. Try again shortly.",
    RETRY_AFTER_SECONDS
  );
}
