import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

/** Binds `port` (0 for any free one), lets it go and returns it. Rejects if it is taken. */
export async function claimPort(port = 0, host = "127.0.0.1"): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, "listening");
  const address = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return address.port;
}
