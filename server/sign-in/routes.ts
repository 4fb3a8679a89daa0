import type { FastifyInstance } from "fastify";
import { HOUR } from "@/domain/clock";
import { repeatWhileOpen } from "@/server/housekeeping";
import type { ServerParts } from "@/server/parts";
import { codeRoutes } from "./code-routes";
import { forgetExpired } from "./expiry";
import { socialRoutes } from "./social-routes";

export async function signInRoutes(server: FastifyInstance, parts: ServerParts) {
  const { database, clock } = parts;
  repeatWhileOpen(server, clock, HOUR, () => forgetExpired(database, clock.now()));
  await server.register(codeRoutes, parts);
  await server.register(socialRoutes, parts);
}
