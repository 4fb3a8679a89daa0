import type { FastifyBaseLogger } from "fastify";
import { MINUTE, type Clock } from "@/domain/clock";

import { AiFailure, type AiModel } from "./model";

const LAST_PLACE_AFTER_TIME_OUT = MINUTE;

interface Options {
  models: readonly AiModel[];
  /** How long each model has to answer. */
  timeLimit: number;
  clock: Clock;
  log: Pick<FastifyBaseLogger, "warn">;
}

type Question = (model: AiModel, signal: AbortSignal) => Promise<unknown> | undefined;

/** Yields each model's answer, skipping models that fail. Leave the loop at the first usable one. */
export type AskInTurn = (question: Question) => AsyncGenerator<unknown, void>;

export function createTakeOver({ models, timeLimit, clock, log }: Options): AskInTurn {
  // Otherwise every call would sit out the whole time limit of a provider that is hanging.
  const slowUntil = new Map<AiModel, number>();
  const isSlow = (model: AiModel) => clock.now() < (slowUntil.get(model) ?? 0);

  async function askOne(model: AiModel, question: Question): Promise<unknown[]> {
    const deadline = new AbortController();
    const cancelDeadline = clock.after(timeLimit, () => {
      slowUntil.set(model, clock.now() + LAST_PLACE_AFTER_TIME_OUT);
      deadline.abort();
    });
    try {
      return [await question(model, deadline.signal)];
    } catch (error) {
      const failure = error instanceof AiFailure ? error.message : "unexpected reply";
      const reason = deadline.signal.aborted ? "timed out" : failure;
      log.warn({ model: model.name, reason }, "An AI model gave no answer");
      return [];
    } finally {
      cancelDeadline();
    }
  }

  return async function* askInTurn(question) {
    const order = models.toSorted((one, other) => Number(isSlow(one)) - Number(isSlow(other)));
    for (const model of order) {
      yield* await askOne(model, question);
    }
  };
}
