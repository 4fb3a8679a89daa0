import { AiFailure } from "./model";
import { postJson } from "./post-json";
import type { AskProvider } from "./task";

interface ModelResponse {
  status?: string;
  incomplete_details?: { reason?: string } | null;
  output?: { type: string; phase?: string | null; content?: { type: string; text?: string }[] }[];
}

/** Asks through OpenAI's Responses API. */
export const askOpenAi: AskProvider = async ({ apiKey, model, baseUrl }, task, signal) => {
  const imageUrl = task.image && `data:image/jpeg;base64,${task.image.toString("base64")}`;
  const images = imageUrl ? [{ type: "input_image", image_url: imageUrl, detail: "high" }] : [];
  const content = [...images, { type: "input_text", text: JSON.stringify(task.data) }];
  const response = await postJson<ModelResponse>(
    `${baseUrl}/responses`,
    { authorization: `Bearer ${apiKey}` },
    {
      model,
      store: false,
      instructions: task.instructions,
      input: [{ role: "user", content }],
      text: { format: { type: "json_schema", name: task.name, strict: true, schema: task.schema } },
      reasoning: { effort: "none" },
      max_output_tokens: task.maxOutputTokens,
    },
    signal
  );

  if (response.status !== "completed") {
    throw new AiFailure(response.status ?? "no status", response.incomplete_details?.reason);
  }
  const blocks = (response.output ?? [])
    .filter((item) => item.type === "message" && item.phase !== "commentary")
    .flatMap((message) => message.content ?? []);
  if (blocks.some((block) => block.type === "refusal")) {
    throw new AiFailure("refusal");
  }
  return blocks
    .filter((block) => block.type === "output_text")
    .map((block) => block.text)
    .join("");
};
