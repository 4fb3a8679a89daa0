import { entryTask } from "./entry-task";
import { askGemini } from "./gemini";
import { AiFailure, type AiModel } from "./model";
import { askOpenAi } from "./openai";
import { pageTask } from "./page-task";
import type { AiTask, Connection } from "./task";

/** In the order in which they are asked. */
const PROVIDERS = [
  {
    name: "gemini",
    ask: askGemini,
    model: "gemini-3.5-flash-lite",
    baseUrl: "https://generativelanguage.googleapis.com/v1",
  },
  { name: "openai", ask: askOpenAi, model: "gpt-6-luna", baseUrl: "https://api.openai.com/v1" },
] as const;
type Provider = (typeof PROVIDERS)[number];

export type ProviderSettings = Pick<Connection, "apiKey"> & Partial<Connection>;
export type AiSettings = Partial<Record<Provider["name"], ProviderSettings>>;

function createModel(provider: Provider, settings: ProviderSettings): AiModel {
  const connection = {
    apiKey: settings.apiKey,
    model: settings.model ?? provider.model,
    baseUrl: (settings.baseUrl ?? provider.baseUrl).replace(/\/$/, ""),
  };

  async function run(task: AiTask, signal: AbortSignal) {
    const text = await provider.ask(connection, task, signal);
    try {
      return JSON.parse(text) as { items?: unknown } | null;
    } catch {
      throw new AiFailure(text ? "not JSON" : "no output");
    }
  }

  return {
    name: provider.name,
    enrich: async (requests, signal) => (await run(entryTask(requests), signal))?.items,
    readPage: (image, lang, signal) => run(pageTask(image, lang), signal),
  };
}

/** One model for each provider that has a key. */
export function createAiModels(settings: AiSettings): AiModel[] {
  return PROVIDERS.flatMap((provider) => {
    const chosen = settings[provider.name];
    return chosen ? [createModel(provider, chosen)] : [];
  });
}
