import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import Joi from "joi";
import { StartError } from "@/server/lifecycle";

function readFlags() {
  try {
    const { values } = parseArgs({
      options: { lan: { type: "boolean" }, "app-port": { type: "string", default: "8081" } },
    });
    const appPort = Joi.attempt(values["app-port"], Joi.number().port().positive());
    return { lan: values.lan, appPort };
  } catch {
    throw new StartError("Usage: npm run dev -- [--lan] [--app-port 8081]");
  }
}

function findLanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal);
  // Expo's own setting, for a computer that is on several networks.
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || found?.address;
  if (!address) {
    throw new StartError("This computer is on no network. Join the phone's, or leave out --lan.");
  }
  return address;
}

export function readOptions(): { appPort: number; lanAddress: string | undefined } {
  const { lan, appPort } = readFlags();
  return { appPort, lanAddress: lan ? findLanAddress() : undefined };
}
