import { EventEmitter, once } from "node:events";
import { AiFailure, type AiModel } from "@/server/ai/model";

export const AI_MODES = ["work", "fail", "stall"] as const;
export type AiMode = (typeof AI_MODES)[number];

export interface ControlledAi extends AiModel {
  /** Calls that are stalled carry on in the new mode. */
  setMode: (mode: AiMode) => void;
}

/** A model that answers with `enrich` until it is told to fail or stall. It never reads images. */
export function createControlledAi(name: string, enrich: AiModel["enrich"]): ControlledAi {
  const changes = new EventEmitter().setMaxListeners(0);
  let mode: AiMode = "work";

  return {
    name,
    setMode(next) {
      mode = next;
      changes.emit("mode");
    },
    async enrich(requests, signal) {
      while (mode === "stall") {
        await once(changes, "mode", { signal });
      }
      if (mode === "fail") {
        throw new AiFailure("told to fail");
      }
      return enrich(requests, signal);
    },
  };
}
