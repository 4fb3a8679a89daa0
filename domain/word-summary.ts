import type { EnrichmentProgress } from "./enrichment";
import type { Word } from "./records";

export const SUMMARY_FIELDS = [
  "id",
  "term",
  "lang",
  "reading",
  "meaning",
  "highlighted",
  "enrichState",
  "mistakeCount",
] as const;

/** The fields that a note's list renders, filters and sorts by. */
export interface WordSummary extends Pick<Word, (typeof SUMMARY_FIELDS)[number]> {
  progress?: EnrichmentProgress | null;
}
