import type { EnrichmentRequest } from "@/domain/enrichment-reply";
import type { ScanLanguage } from "@/domain/scan";

/**
 * An AI that the server can ask. Its answers are unchecked until the caller has validated them.
 * A call rejects when the model fails or refuses, and as soon as `signal` aborts.
 */
export interface AiModel {
  /** Names the model in the log. */
  name: string;
  /** Answers with a list of items shaped like `EnrichedItem`. */
  enrich: (requests: readonly EnrichmentRequest[], signal: AbortSignal) => Promise<unknown>;
  /** Reads a JPEG. Absent when the model cannot see images. */
  readPage?: (image: Buffer, lang: ScanLanguage, signal: AbortSignal) => Promise<unknown>;
}

/** Why a model gave no answer. It holds codes only, as a provider's own message may quote a word. */
export class AiFailure extends Error {
  constructor(...codes: (string | number | null | undefined)[]) {
    super(codes.filter(Boolean).join(", "));
  }
}
