import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { StartError } from "@/server/lifecycle";
import { settingsRule, type Settings } from "./rules";

/** The settings of .env, overruled by those of the environment. An empty one counts as not set. */
export function readEnvironment(): NodeJS.Dict<string> {
  // TextDecoder drops the byte-order mark that some editors write.
  const file = existsSync(".env") ? new TextDecoder().decode(readFileSync(".env")) : "";
  const entries = Object.entries({ ...parseEnv(file), ...process.env });
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Names every missing or wrong setting at once. */
export function checkSettings(environment: NodeJS.Dict<string>): Settings {
  const { value, error } = settingsRule.validate(environment);
  if (error) {
    const problems = error.details.map(({ message }) => `  ${message}`).join("\n");
    throw new StartError(`Check these settings (.env.example lists them all):\n${problems}`);
  }
  return value;
}
