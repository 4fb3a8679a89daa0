import { LIMITS } from "./limits";
import type { Stamp } from "./records";
import type { ScanLanguage, ScanResult } from "./scan";
import { isStopWord } from "./stop-words";
import type { WordDraft } from "./words";

/** Why a photo cannot be read, however often it is sent. */
export type PhotoProblem = "notAnImage" | "damaged" | "tooLarge" | "lost";

/** A page as the learner reviews it, with no more tokens than one scan may add. */
export interface ScanReview extends ScanResult {
  /** How many of the page's words were left out for that. */
  dropped: number;
  /** The texts of the tokens to add. */
  selected: string[];
}

export type ScanState =
  | { kind: "unread" }
  /** The server could not be reached, or could not read the page just then. */
  | { kind: "delayed" }
  | { kind: "overLimit"; until: number }
  | { kind: "refused"; problem: PhotoProblem }
  | { kind: "ready"; review: ScanReview };

/** A photo on its way to a note. It stays on this device until it is saved or discarded. */
export interface Scan {
  id: string;
  /** The note that the learner scanned from or picked, if any. */
  noteId: string | null;
  lang: ScanLanguage;
  createdAt: Stamp;
  state: ScanState;
}

/** Past the cap, stop-words go first, then the words at the foot of the page. */
export function startReview(result: ScanResult): ScanReview {
  const content = result.tokens.filter(({ text }) => !isStopWord(text, result.lang));
  const byWorth = [...new Set([...content, ...result.tokens])];
  const kept = new Set(byWorth.slice(0, LIMITS.wordsPerScan));
  return {
    ...result,
    tokens: result.tokens.filter((token) => kept.has(token)),
    dropped: result.tokens.length - kept.size,
    selected: content.filter((token) => kept.has(token)).map(({ text }) => text),
  };
}

export function selectedWords({ tokens, selected, lang, reader }: ScanReview): WordDraft[] {
  const source = reader === "ai" ? "ai" : "dictionary";
  return tokens
    .filter(({ text }) => selected.includes(text))
    .map(({ text, reading, sentence }) => ({
      term: text,
      lang,
      scanned: { reading, sentence, source },
    }));
}

export type ScanStage = "reading" | "queued" | "overLimit" | "refused" | "empty" | "ready";

/** Where a scan stands, as the learner is told it. */
export function stageOf(state: ScanState, isOnline: boolean): ScanStage {
  switch (state.kind) {
    case "unread":
      return isOnline ? "reading" : "queued";
    case "delayed":
      return "queued";
    case "ready":
      return state.review.tokens.length > 0 ? "ready" : "empty";
    default:
      return state.kind;
  }
}
