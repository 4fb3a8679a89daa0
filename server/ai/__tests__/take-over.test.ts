import { MINUTE, SECOND } from "@/domain/clock";
import { startLocalProvider, type LocalProvider } from "@/test/helpers/ai-provider";
import { createFakeClock } from "@/test/helpers/clock";
import { createAiModels } from "../providers";
import { createTakeOver } from "../take-over";

let hanging: LocalProvider;
beforeEach(async () => {
  hanging = await startLocalProvider("the-key");
});
afterEach(() => hanging.close());

test.each(["gemini", "openai"])(
  "when %s hangs, the next model takes over and is asked first for a minute",
  async (name) => {
    const clock = createFakeClock();
    const log = { warn: jest.fn() };
    const spare = { name: "spare", enrich: async () => "an answer" };
    const models = [...createAiModels({ [name]: hanging.settings }), spare];
    const askInTurn = createTakeOver({ models, timeLimit: SECOND, clock, log });

    async function modelsAsked(wait: number) {
      const asked: string[] = [];
      const first = askInTurn((model, signal) => {
        asked.push(model.name);
        return model.enrich([], signal);
      }).next();
      clock.advance(wait);
      expect((await first).value).toBe("an answer");
      return asked;
    }

    expect(await modelsAsked(SECOND)).toEqual([name, "spare"]);
    expect(log.warn).toHaveBeenCalledWith({ model: name, reason: "timed out" }, expect.any(String));
    expect(await modelsAsked(0)).toEqual(["spare"]);
    clock.advance(MINUTE);
    expect(await modelsAsked(SECOND)).toEqual([name, "spare"]);
  }
);
