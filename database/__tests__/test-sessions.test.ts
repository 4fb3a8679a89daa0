import type { TestResult } from "@/domain/records";
import { countMatches, TEST_DIRECTIONS, TEST_SOURCES, type TestPlan } from "@/domain/test-session";
import { answerWord } from "@/domain/words";
import { numberedTerms, openTestNotebook, seedNote } from "@/test/helpers/notebook";

import { deleteNote } from "../notes";
import { answerCard, readTest, startTest } from "../test-sessions";
import { drawWords, readTestNotes } from "../test-stock";
import { changeWords, deleteWords, readLiveWords } from "../words";

async function setUp(seeds: Parameters<typeof seedNote>[1]) {
  const notebook = await openTestNotebook();
  const note = await seedNote(notebook, seeds);
  const plan: TestPlan = {
    noteIds: [note.id],
    direction: "termToMeaning",
    source: "all",
    length: 50,
  };
  const idsOf = (...terms: string[]) =>
    Promise.all(terms.map(async (term) => (await note.word(term)).id));
  async function start() {
    const id = await notebook.write((transaction) => startTest(transaction, plan));
    return {
      read: () => notebook.read((reader) => readTest(reader, id)),
      async answer(term: string, result: TestResult) {
        const word = await note.word(term);
        await notebook.write((transaction) => answerCard(transaction, id, word.id, result));
      },
    };
  }
  return { notebook, note, plan, idsOf, start };
}

test("every choice draws as many words as it counted, and the right ones", async () => {
  const { notebook, plan, idsOf } = await setUp([
    { term: "known", meaning: "a" },
    { term: "missed", meaning: "b" },
    "bare",
    "bare missed",
    "deleted",
  ]);
  await seedNote(notebook, ["elsewhere"], { title: "Other" });
  const missed = await idsOf("missed", "bare missed", "deleted");
  await notebook.write(async (transaction) => {
    await changeWords(transaction, missed, (word, now) => answerWord(word, "missed", now));
    await deleteWords(transaction, missed.slice(-1));
  });
  const notes = (await notebook.read(readTestNotes)).filter(({ id }) => plan.noteIds.includes(id));
  const expected = {
    termToMeaning: {
      all: ["bare", "bare missed", "known", "missed"],
      mistakes: ["bare missed", "missed"],
    },
    meaningToTerm: { all: ["known", "missed"], mistakes: ["missed"] },
  };

  for (const direction of TEST_DIRECTIONS) {
    for (const source of TEST_SOURCES) {
      const words = await notebook.read(async (reader) =>
        readLiveWords(reader, await drawWords(reader, { ...plan, direction, source }))
      );
      expect(words.map(({ term }) => term).sort()).toEqual(expected[direction][source]);
      expect(countMatches(notes, direction, source)).toBe(words.length);
    }
  }
});

test("each test is a fresh sample of the asked length, in shuffled order", async () => {
  const { note, start } = await setUp(numberedTerms(200));
  const first = (await (await start()).read())?.session.wordIds ?? [];
  const second = (await (await start()).read())?.session.wordIds ?? [];
  const asAdded = (await note.words()).map(({ id }) => id).filter((id) => first.includes(id));

  expect(asAdded).toHaveLength(50);
  expect(first).not.toEqual(asAdded);
  expect(new Set(second)).not.toEqual(new Set(first));
});

test("a miss adds a mistake, and knowing takes one away, down to none", async () => {
  const { note, start } = await setUp(["sol"]);
  const counts = [];
  for (const result of ["missed", "missed", "knew", "knew", "knew"] as const) {
    await (await start()).answer("sol", result);
    const { mistakeCount, lastResult } = await note.word("sol");
    expect(lastResult).toBe(result);
    counts.push(mistakeCount);
  }
  expect(counts).toEqual([1, 2, 1, 0, 0]);
});

test("a card takes one answer, and none once a newer test has begun", async () => {
  const { note, start } = await setUp(["sol", "mar"]);
  const first = await start();
  await Promise.all([first.answer("sol", "missed"), first.answer("sol", "knew")]);
  expect(await first.read()).toMatchObject({ answerCount: 1, knewCount: 0, cardCount: 2 });

  await start();
  await first.answer("mar", "missed");
  expect(await first.read()).toBeNull();
  expect(await note.words()).toMatchObject([{ mistakeCount: 1 }, { mistakeCount: 0 }]);
});

test("deleting the note ends its test with the answers given so far", async () => {
  const { notebook, note, start } = await setUp(["sol", "mar"]);
  const running = await start();
  await running.answer("sol", "missed");
  await notebook.write((transaction) => deleteNote(transaction, note.id));

  expect(await running.read()).toMatchObject({ remaining: [], missed: [], cardCount: 1 });
  await expect(start()).rejects.toMatchObject({ code: "missing" });
});
