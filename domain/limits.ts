export const LIMITS = {
  wordsPerNote: 500,
  notesPerAccount: 100,
  examplesPerWord: 3,
  daysInRecentlyDeleted: 30,

  scansPerDay: 30,
  wordsPerScan: 200,
  tokensPerPage: 1_000,
  imageBytes: 15 * 1024 * 1024,
  imagePixels: 50_000_000,

  termsPerBatch: 20,
  enrichedTermsPerDay: 6_000,

  recordsPerPush: 500,
} as const;

/** The longest text of each field, in code points. `examples` is the limit for one example. */
export const TEXT_LIMITS = {
  name: 40,
  title: 60,
  term: 64,
  baseForm: 64,
  reading: 200,
  partOfSpeech: 40,
  meaning: 300,
  examples: 300,
  sentence: 300,
  memo: 1_000,
} as const;
export type TextField = keyof typeof TEXT_LIMITS;

export const SPEECH_RATE = { slowest: 0.5, normal: 1, fastest: 1.5 } as const;
