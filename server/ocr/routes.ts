import type { FastifyInstance } from "fastify";
import { SECOND } from "@/domain/clock";
import { LIMITS } from "@/domain/limits";
import type { ScanLanguage, ScanResult } from "@/domain/scan";
import { createTakeOver, type AskInTurn } from "@/server/ai/take-over";
import type { ServerParts } from "@/server/parts";
import { withScanQuota } from "@/server/quota/scans";
import { prepareImage } from "@/server/reader/image";
import { createPrintReader } from "@/server/reader/print-reader";
import { toScanResult } from "./ai-page";
import { acceptUploads, uploadRule, type Upload } from "./upload";

const VISION_TIME_LIMIT = 45 * SECOND;

async function readWithAi(askInTurn: AskInTurn, page: Buffer, lang: ScanLanguage) {
  for await (const reply of askInTurn((model, signal) => model.readPage?.(page, lang, signal))) {
    const result = await toScanResult(reply, lang);
    if (result) {
      return result;
    }
  }
  return null;
}

export async function ocrRoutes(server: FastifyInstance, parts: ServerParts) {
  const askInTurn = createTakeOver({ ...parts, timeLimit: VISION_TIME_LIMIT, log: server.log });
  const printReader = parts.printReader ?? createPrintReader({ queueLength: LIMITS.scansPerDay });
  server.addHook("onClose", () => printReader.close());
  await acceptUploads(server);

  server.post<{ Body: Upload }>(
    "/ocr",
    { schema: { body: uploadRule } },
    async ({ user, body: { lang, scanId, image } }): Promise<ScanResult> => {
      const page = await prepareImage(image);
      return withScanQuota(parts, { userId: user.id, scanId, image }, async ({ mayUseAi }) => {
        const seen = mayUseAi ? await readWithAi(askInTurn, page, lang) : null;
        return seen ?? printReader.read(page, lang);
      });
    }
  );
}
