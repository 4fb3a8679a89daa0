import type { Stamp, TestResult, Word } from "./records";

export const TEST_LENGTH = { shortest: 5, usual: 20, longest: 50 } as const;

export const TEST_DIRECTIONS = ["termToMeaning", "meaningToTerm"] as const;
export type TestDirection = (typeof TEST_DIRECTIONS)[number];

export const TEST_SOURCES = ["all", "mistakes"] as const;
export type TestSource = (typeof TEST_SOURCES)[number];

export interface TestPlan {
  noteIds: string[];
  direction: TestDirection;
  source: TestSource;
  /** The most cards to ask. */
  length: number;
}

export interface TestSession extends Pick<TestPlan, "noteIds" | "direction"> {
  id: string;
  /** In the order they are asked. */
  wordIds: string[];
  answers: { wordId: string; result: TestResult }[];
  startedAt: Stamp;
  finishedAt: Stamp | null;
}

export interface TestProgress {
  session: TestSession;
  /** The words still to ask, the current card first. */
  remaining: Word[];
  missed: Word[];
  knewCount: number;
  answerCount: number;
  cardCount: number;
}

/** How a test stands. A word deleted since it began is not asked, and an answer to it still counts. */
export function progressOf(session: TestSession, liveWords: Word[]): TestProgress {
  const { wordIds, answers, finishedAt } = session;
  const words = wordIds.flatMap((id) => liveWords.find((word) => word.id === id) ?? []);
  const results = new Map(answers.map(({ wordId, result }) => [wordId, result]));
  const remaining = finishedAt ? [] : words.filter((word) => !results.has(word.id));
  return {
    session,
    remaining,
    missed: words.filter((word) => results.get(word.id) === "missed"),
    knewCount: answers.filter(({ result }) => result === "knew").length,
    answerCount: answers.length,
    cardCount: answers.length + remaining.length,
  };
}

/** What a note has to offer to a test. */
export interface NoteStock {
  wordCount: number;
  mistakeCount: number;
  withoutMeaning: Record<TestSource, number>;
}

/** How many words a test could ask. A word with no meaning yet cannot be asked by its meaning. */
export function countMatches(notes: NoteStock[], direction: TestDirection, source: TestSource) {
  return notes.reduce((sum, note) => {
    const held = source === "all" ? note.wordCount : note.mistakeCount;
    return sum + held - (direction === "meaningToTerm" ? note.withoutMeaning[source] : 0);
  }, 0);
}
