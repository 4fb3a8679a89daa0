import type { FastifyInstance } from "fastify";
import { SECOND } from "@/domain/clock";
import { matchReply, type EnrichedItem, type EnrichmentRequest } from "@/domain/enrichment-reply";
import { createTakeOver, type AskInTurn } from "@/server/ai/take-over";
import { ApiError } from "@/server/http/api-error";
import type { ServerParts } from "@/server/parts";
import { withTermQuota } from "@/server/quota/terms";
import { enrichRule } from "./request";

const ENRICH_TIME_LIMIT = 25 * SECOND;

async function enrich(askInTurn: AskInTurn, requests: EnrichmentRequest[]) {
  let items: EnrichedItem[] | undefined;
  for await (const reply of askInTurn((model, signal) => model.enrich(requests, signal))) {
    items = matchReply(requests, reply).filter((item) => item !== undefined);
    if (items.length > 0) {
      break;
    }
  }
  if (!items) {
    throw new ApiError(503, "ai_unavailable", "No AI provider is answering.");
  }
  return { items };
}

export async function enrichRoutes(server: FastifyInstance, parts: ServerParts) {
  const askInTurn = createTakeOver({ ...parts, timeLimit: ENRICH_TIME_LIMIT, log: server.log });

  server.post<{ Body: { items: EnrichmentRequest[] } }>(
    "/enrich",
    { schema: { body: enrichRule } },
    async ({ user, body }) => {
      if (parts.models.length === 0) {
        throw new ApiError(503, "ai_not_configured", "This server has no AI provider.");
      }
      return withTermQuota(parts, { userId: user.id, terms: body.items.length }, () =>
        enrich(askInTurn, body.items)
      );
    }
  );
}
