/**
 * The labels that the dictionary and the AI write. The app shows them in the interface language,
 * and shows anything else that a learner typed as it stands.
 */
export const PARTS_OF_SPEECH = [
  "noun",
  "masculine noun",
  "feminine noun",
  "proper noun",
  "verb",
  "auxiliary verb",
  "adjective",
  "adverb",
  "pronoun",
  "determiner",
  "preposition",
  "conjunction",
  "particle",
  "numeral",
  "measure word",
  "interjection",
  "affix",
  "phrase",
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export function isPartOfSpeech(label: string): label is PartOfSpeech {
  return PARTS_OF_SPEECH.some((known) => known === label);
}
