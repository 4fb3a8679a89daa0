import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

interface ExpoOptions {
  port: number;
  apiUrl: string;
  /** This computer's address on the network, if phones are to reach it. */
  lanAddress: string | undefined;
}

export interface Expo {
  /** Resolves once the web app is bundled, or Expo has ended. */
  ready: Promise<void>;
  ended: Promise<unknown>;
  stop: () => Promise<unknown>;
}

/** Asks for the page and its script, so that the first visit does not wait on a blank screen. */
async function warmUp(url: string): Promise<boolean> {
  try {
    const page = await (await fetch(url)).text();
    const script = /<script src="([^"]+)"/.exec(page)?.[1] ?? "/";
    await (await fetch(new URL(script, url))).arrayBuffer();
    return true;
  } catch {
    return false;
  }
}

export function startExpo({ port, apiUrl, lanAddress }: ExpoOptions): Expo {
  const reach = lanAddress ? "--lan" : "--localhost";
  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", reach, "--port", String(port)],
    {
      // With a pipe for its output, Expo has no menu and never clears the screen.
      stdio: ["ignore", "pipe", "inherit"],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        // Or else Expo announces itself on the network and downloads a debugger, even so.
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    }
  );
  expo.stdout.pipe(process.stdout);
  process.once("exit", () => expo.kill());
  const ended = once(expo, "exit");

  async function waitUntilReady() {
    const isRunning = () => expo.exitCode === null && expo.signalCode === null;
    while (isRunning() && !(await warmUp(`http://127.0.0.1:${port}`))) {
      await setTimeout(250);
    }
  }

  return {
    ready: waitUntilReady(),
    ended,
    stop() {
      expo.kill();
      return ended;
    },
  };
}
