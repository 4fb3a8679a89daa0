import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import type { ServerParts } from "@/server/parts";

export async function healthRoutes(server: FastifyInstance, { database }: ServerParts) {
  server.get("/health", { logLevel: "warn" }, async () => {
    await sql`SELECT 1`.execute(database);
    return { status: "ok" };
  });
}
