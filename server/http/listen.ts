import type { FastifyInstance } from "fastify";
import { StartError } from "@/server/lifecycle";

export async function listen(server: FastifyInstance, host: string, port: number): Promise<void> {
  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "EADDRINUSE"
      ? new StartError(`Port ${port} is taken. Stop what is using it, or set PORT to another.`)
      : error;
  });
}

/** Takes no more connections, and gives the requests under way `grace` milliseconds to finish. */
export async function drain(server: FastifyInstance, grace: number): Promise<void> {
  // Node closes only the connections that are idle at the start, not those that become so.
  const sweep = setInterval(() => server.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.server.closeAllConnections(), grace);
  await server.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
