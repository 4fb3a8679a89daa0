import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

export interface HeldPort {
  port: number;
  release: () => Promise<unknown>;
}

/** Keeps others off `port` (0 for any free one), and hangs up on callers. Rejects if it is taken. */
export async function holdPort(port = 0, host = "127.0.0.1"): Promise<HeldPort> {
  const holder = createServer((socket) => socket.destroy()).listen(port, host);
  await once(holder.unref(), "listening");
  return {
    port: (holder.address() as AddressInfo).port,
    release: () => new Promise((resolve) => holder.close(resolve)),
  };
}

/** A port that was free a moment ago, for another process to take. */
export async function freePort(port?: number, host?: string): Promise<number> {
  const held = await holdPort(port, host);
  await held.release();
  return held.port;
}
