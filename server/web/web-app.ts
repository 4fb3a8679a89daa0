import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { API_PATH, HASHED_FILE } from "./paths";

export async function serveWebBuild(server: FastifyInstance, folder: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const caching = HASHED_FILE.test(file) ? "public, max-age=31536000, immutable" : "no-cache";
      reply.header("cache-control", caching);
    },
  });
}

/** Whether a browser is opening one of the app's screens, all of which are index.html. */
export function asksForScreen({ method, url, headers }: FastifyRequest): boolean {
  const wantsPage = headers.accept?.includes("text/html") ?? false;
  return ["GET", "HEAD"].includes(method) && wantsPage && !API_PATH.test(url);
}
