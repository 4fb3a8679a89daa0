import type { FastifyInstance } from "fastify";
import { accountSettingsRule } from "@/domain/account";
import type { AccountSettings } from "@/domain/records";
import type { ServerParts } from "@/server/parts";
import { bearerToken, notSignedIn } from "./authentication";
import { endSession } from "./sessions";
import { deleteUser, updateUser } from "./users";

export async function accountRoutes(server: FastifyInstance, { database }: ServerParts) {
  server.get("/account", async (request) => request.user);

  server.patch<{ Body: Partial<AccountSettings> }>(
    "/account",
    { schema: { body: accountSettingsRule } },
    async (request) => {
      const user = await updateUser(database, request.user, request.body);
      if (!user) {
        throw notSignedIn();
      }
      return user;
    }
  );

  server.delete("/account", async (request, reply) => {
    await deleteUser(database, request.user);
    return reply.status(204).send();
  });

  server.post("/auth/sign-out", async (request, reply) => {
    await endSession(database, bearerToken(request));
    return reply.status(204).send();
  });
}
