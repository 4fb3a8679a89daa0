import { AiFailure } from "./model";
import { postJson } from "./post-json";
import type { AskProvider } from "./task";

interface Interaction {
  status?: string;
  errors?: { code?: string }[];
  steps?: {
    type: string;
    content?: { type: string; text?: string }[];
    error?: { code?: number };
  }[];
}

/** Asks through Gemini's Interactions API. */
export const askGemini: AskProvider = async ({ apiKey, model, baseUrl }, task, signal) => {
  const images = task.image
    ? [{ type: "image", mime_type: "image/jpeg", data: task.image.toString("base64") }]
    : [];
  const interaction = await postJson<Interaction>(
    `${baseUrl}/interactions`,
    { "x-goog-api-key": apiKey },
    {
      model,
      store: false,
      system_instruction: task.instructions,
      input: [...images, { type: "text", text: JSON.stringify(task.data) }],
      response_format: { type: "text", mime_type: "application/json", schema: task.schema },
      generation_config: { thinking_level: "minimal", max_output_tokens: task.maxOutputTokens },
    },
    signal
  );

  const outputs = (interaction.steps ?? []).filter((step) => step.type === "model_output");
  const errors = [...(interaction.errors ?? []), ...outputs.flatMap((step) => step.error ?? [])];
  if (interaction.status !== "completed" || errors.length > 0) {
    throw new AiFailure(interaction.status ?? "no status", ...errors.map((error) => error.code));
  }
  return outputs
    .flatMap((step) => step.content ?? [])
    .filter((block) => block.type === "text")
    .map((block) => block.text)
    .join("");
};
