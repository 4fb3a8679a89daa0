import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import fastify, { type FastifyInstance } from "fastify";
import { MINUTE } from "@/domain/clock";
import { requireSignIn } from "./accounts/authentication";
import { accountRoutes } from "./accounts/routes";
import { dictionaryRoutes } from "./dictionary/routes";
import { enrichRoutes } from "./enrich/routes";
import { ApiError } from "./http/api-error";
import { corsOptions, SECURITY_HEADERS } from "./http/browser-policy";
import { sendError } from "./http/errors";
import { healthRoutes } from "./http/health";
import { loggingOptions } from "./http/logging";
import { CALLS_PER_ACCOUNT, RATE_LIMIT_DEFAULTS } from "./http/rate-limits";
import { compileJoiRule } from "./http/validation";
import { ocrRoutes } from "./ocr/routes";
import type { ServerParts } from "./parts";
import { signInRoutes } from "./sign-in/routes";
import { syncRoutes } from "./sync/routes";
import { asksForScreen, serveWebBuild } from "./web/web-app";

async function signedInRoutes(server: FastifyInstance, parts: ServerParts) {
  requireSignIn(server, parts);
  server.addHook("onRequest", server.rateLimit(CALLS_PER_ACCOUNT));
  await server.register(accountRoutes, parts);
  await server.register(syncRoutes, parts);
  await server.register(dictionaryRoutes);
  await server.register(enrichRoutes, parts);
  await server.register(ocrRoutes, parts);
}

/** The whole server, ready to listen. Closing it leaves its parts open. */
export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const server = fastify({
    ...loggingOptions(parts.log),
    trustProxy: parts.trustedProxies ?? false,
    frameworkErrors: sendError,
    // Time to upload the largest photo over a poor connection.
    requestTimeout: 5 * MINUTE,
    // Fastify's own 503 would not have the API's error shape.
    return503OnClosing: false,
  });
  server.setValidatorCompiler(compileJoiRule);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(async (request, reply) => {
    if (parts.webBuild && asksForScreen(request)) {
      return reply.sendFile("index.html");
    }
    throw new ApiError(404, "not_found", "There is nothing at this address.");
  });

  await server.register(helmet, SECURITY_HEADERS);
  await server.register(cors, corsOptions(parts.appUrls));
  await server.register(rateLimit, RATE_LIMIT_DEFAULTS);
  if (parts.webBuild) {
    await serveWebBuild(server, parts.webBuild);
  }
  await server.register(healthRoutes, parts);
  await server.register(signInRoutes, parts);
  await server.register(signedInRoutes, parts);
  return server;
}
