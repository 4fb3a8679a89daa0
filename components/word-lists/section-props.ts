import type { ImportChoices, ListPreview } from "@/services/word-lists/preview";

/** A part of the preview in which the learner can change a guess. */
export interface SectionProps {
  preview: ListPreview;
  revise: (changes: ImportChoices) => Promise<void>;
}
