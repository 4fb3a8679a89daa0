import fastify, { type FastifyInstance } from "fastify";
import { requireSignIn } from "./accounts/authentication";
import { accountRoutes } from "./accounts/routes";
import { enrichRoutes } from "./enrich/routes";
import { ApiError } from "./http/api-error";
import { sendError } from "./http/errors";
import { healthRoutes } from "./http/health";
import { loggerOptions } from "./http/logging";
import { compileJoiRule } from "./http/validation";
import type { ServerParts } from "./parts";

async function signedInRoutes(server: FastifyInstance, parts: ServerParts) {
  requireSignIn(server, parts);
  await server.register(accountRoutes, parts);
  await server.register(enrichRoutes, parts);
}

/** The whole server, ready to listen. Closing it leaves its parts open. */
export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const server = fastify({
    logger: loggerOptions(parts.log),
    trustProxy: parts.trustedProxies ?? false,
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(compileJoiRule);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError(404, "not_found", "There is nothing at this address.");
  });

  await server.register(healthRoutes, parts);
  await server.register(signedInRoutes, parts);
  return server;
}
