import type { FastifyInstance, FastifyRequest } from "fastify";
import Joi from "joi";
import { socialRequestRule, type ProviderList, type SocialRequest } from "@/domain/account";
import { SIGN_INS_PER_NETWORK } from "@/server/http/rate-limits";
import type { ServerParts } from "@/server/parts";
import type { SignInProvider } from "./provider";
import { redeemTicket } from "./tickets";
import { beginVisit, finishVisit, takeVisit, type VisitOutcome } from "./visits";

const config = { rateLimit: SIGN_INS_PER_NETWORK };

function startRule({ publicUrl, appUrls = [] }: ServerParts) {
  const returnAddresses = [publicUrl, ...appUrls].map((url) => `${url}/sign-in`);
  return Joi.object({
    challenge: Joi.string().hex().lowercase().length(64).required(),
    returnTo: Joi.string()
      .valid("gleanleaf://sign-in", ...returnAddresses)
      .required(),
  });
}

function backToApp(returnTo: string, outcome: VisitOutcome): string {
  return `${returnTo}?${new URLSearchParams(outcome)}`;
}

/** A browser is on these routes, so a failure sends it back to the app rather than to JSON. */
function failure(request: FastifyRequest, error: unknown): VisitOutcome {
  request.log.warn({ err: error }, "provider_failed");
  return { error: "provider_failed" };
}

function addProvider(server: FastifyInstance, parts: ServerParts, provider: SignInProvider) {
  server.get<{ Querystring: { challenge: string; returnTo: string } }>(
    `/auth/social/${provider.id}/start`,
    { schema: { querystring: startRule(parts) }, config },
    async (request, reply) => {
      const destination = await beginVisit(parts, provider, request.query).catch((error) =>
        backToApp(request.query.returnTo, failure(request, error))
      );
      return reply.redirect(destination);
    }
  );

  server.route({
    method: ["GET", "POST"],
    url: `/auth/social/${provider.id}/callback`,
    config,
    async handler(request, reply) {
      const answer =
        request.body instanceof URLSearchParams
          ? request.body
          : new URL(request.url, parts.publicUrl).searchParams;
      const visit = await takeVisit(parts, provider, answer.get("state") ?? "");
      const outcome = await finishVisit(parts, provider, visit, answer).catch((error) =>
        failure(request, error)
      );
      return reply.redirect(backToApp(visit.return_to, outcome), 303);
    },
  });
}

/** In a scope of their own, because no other route may take a form. */
async function browserRoutes(server: FastifyInstance, parts: ServerParts) {
  server.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    async (_request: FastifyRequest, form: string) => new URLSearchParams(form)
  );
  for (const provider of parts.signInProviders) {
    addProvider(server, parts, provider);
  }
}

export async function socialRoutes(server: FastifyInstance, parts: ServerParts) {
  server.get("/auth/providers", async (): Promise<ProviderList> => {
    return { providers: parts.signInProviders.map((provider) => provider.id) };
  });

  await server.register(browserRoutes, parts);

  server.post<{ Body: SocialRequest }>(
    "/auth/social",
    { schema: { body: socialRequestRule }, config },
    async (request, reply) => {
      const result = await redeemTicket(parts.database, request.body, parts.clock.now());
      return reply.status("token" in result ? 200 : 202).send(result);
    }
  );
}
