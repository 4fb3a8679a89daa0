import type { PageRequest } from "../messages";
import { loadPaddle } from "./paddle";
import { readPage } from "./read-page";
import { createRecogniser } from "./recognisers";

const THREADS = 2;

const engines = loadPaddle(THREADS).then(({ detector, recogniser }) => ({
  detector,
  recognise: createRecogniser(recogniser, THREADS),
}));

// Any failure ends this process, and the server starts a fresh one for the next page.
process.on("message", async (request: PageRequest) => {
  process.send?.(await readPage(await engines, request));
});
process.on("disconnect", () => process.exit());
