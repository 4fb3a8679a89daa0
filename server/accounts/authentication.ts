import type { FastifyInstance, FastifyRequest } from "fastify";
import type { User } from "@/domain/records";
import { ApiError } from "@/server/http/api-error";
import type { ServerParts } from "@/server/parts";
import { sessionResumer } from "./sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Whose bearer token came with the request. Set only behind `requireSignIn`. */
    user: User;
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export function notSignedIn(): ApiError {
  return new ApiError(401, "unauthorized", "Sign in to continue.");
}

/** Closes every route of `scope` to callers without a live session, before their body is read. */
export function requireSignIn(scope: FastifyInstance, { database, clock }: ServerParts): void {
  const resumeSession = sessionResumer(database);
  scope.decorateRequest("user");
  scope.addHook("onRequest", async (request) => {
    const token = bearerToken(request);
    const user = token ? await resumeSession(token, clock.now()) : undefined;
    if (!user) {
      throw notSignedIn();
    }
    request.user = user;
  });
}
