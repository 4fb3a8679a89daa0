import type { ControlledAi } from "@/dev/ai/controlled";
import { createStandInAi } from "@/dev/ai/stand-in";
import { startLocalProviders } from "@/dev/open-id/providers";
import { holdPort } from "@/dev/ports";
import { startTestServer, type TestServer, type TestServerOptions } from "./server";
import { webBuild } from "./web-build";

export interface AppServer extends TestServer {
  /** Dev's stand-in. The server does not use it if it was given other `models`. */
  ai: ControlledAi;
}

/** The real server with the production web build, and dev's stand-ins for all that is outside. */
export async function startAppServer(options: TestServerOptions = {}): Promise<AppServer> {
  const folder = webBuild();
  const heldPort = await holdPort();
  const openId = await startLocalProviders(`http://127.0.0.1:${heldPort.port}`);
  const ai = createStandInAi();
  const server = await startTestServer({
    heldPort,
    webBuild: folder,
    models: [ai],
    signInProviders: openId.providers,
    ...options,
  });
  return {
    ...server,
    ai,
    async close() {
      await Promise.all([server.close(), openId.close()]);
    },
  };
}
