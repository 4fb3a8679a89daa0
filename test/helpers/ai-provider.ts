import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import type { ProviderSettings } from "@/server/ai/providers";

export interface ProviderReply {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as it stands. With no body, the reply starts and never ends. */
  body?: unknown;
}

export interface LocalProvider {
  settings: ProviderSettings;
  reply: ProviderReply;
  calls: { url?: string; headers: IncomingHttpHeaders; body: unknown }[];
  close: () => Promise<void>;
}

/** An HTTP server on loopback that plays an AI provider: it records calls and sends `reply`. */
export async function startLocalProvider(apiKey: string): Promise<LocalProvider> {
  const server = createServer(async (request, response) => {
    provider.calls.push({ url: request.url, headers: request.headers, body: await json(request) });
    const { status = 200, headers, body } = provider.reply;
    response.writeHead(status, { "content-type": "application/json", ...headers }).flushHeaders();
    if (body !== undefined) {
      response.end(typeof body === "string" ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;

  const provider: LocalProvider = {
    settings: { apiKey, baseUrl: `http://127.0.0.1:${port}/v1` },
    reply: {},
    calls: [],
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
  return provider;
}

/** A completed interaction, with a thought before an output that is split over two blocks. */
export function geminiReply(answer: unknown, changes: object = {}): ProviderReply {
  const text = JSON.stringify(answer);
  const content = [text.slice(0, 5), text.slice(5)].map((part) => ({ type: "text", text: part }));
  const steps = [
    { type: "thought", signature: "opaque" },
    { type: "model_output", content },
  ];
  return { body: { id: "v1_test", status: "completed", steps, ...changes } };
}

export function openAiMessage(content: object, phase = "final_answer") {
  return { type: "message", role: "assistant", status: "completed", phase, content: [content] };
}

/** A completed response, with reasoning and commentary before the answer. */
export function openAiReply(answer: unknown, changes: object = {}): ProviderReply {
  const output = [
    { type: "reasoning", summary: [] },
    openAiMessage({ type: "output_text", text: "Working on it.", annotations: [] }, "commentary"),
    openAiMessage({ type: "output_text", text: JSON.stringify(answer), annotations: [] }),
  ];
  const outcome = { status: "completed", error: null, incomplete_details: null };
  return { body: { id: "resp_test", object: "response", ...outcome, output, ...changes } };
}

export function errorReply(status: number, code: string): ProviderReply {
  return { status, body: { error: { code, message: "A message that quotes a private word." } } };
}
