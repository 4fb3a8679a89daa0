import { searchWords, titleMatches } from "@/domain/search";
import { numberedTerms, openTestNotebook, seedNote } from "@/test/helpers/notebook";

import type { Notebook } from "../notebook";
import { deleteNote } from "../notes";
import { findWords, MOST_MATCHES } from "../search";

async function find(notebook: Notebook, query: string) {
  return (await notebook.read((reader) => findWords(reader, query))).map(({ term }) => term);
}

it.each([
  ["arbol", ["Árbol"]],
  ["nihao", ["你好"]],
  ["ni3 hao3", ["你好"]],
  ["ぱん", ["パン"]],
  ["ﾊﾟﾝ", ["パン"]],
  ["ｶﾒﾗ", ["カメラ"]],
  ["かき", ["柿"]],
  ["100%", ["sure"]],
  ["_", ["snake_case"]],
  ['it\'s "quoted"', []],
  ["dont", ["don’t"]],
  ["TALL plant", ["Árbol"]],
  ["나무", ["tree"]],
])("finds the same for %j in the library and in a note", async (query, expected) => {
  const notebook = await openTestNotebook();
  const note = await seedNote(notebook, [
    { term: "Árbol", meaning: "a tall plant" },
    { term: "你好", reading: "nǐ hǎo" },
    { term: "柿", reading: "かき" },
    { term: "鍵", reading: "かぎ" },
    { term: "sure", meaning: "100% certain" },
    { term: "century", meaning: "100 years" },
    { term: "tree", meaning: "나무" },
    ...["パン", "カメラ", "snake_case", "don’t"].map((term) => ({ term })),
  ]);
  expect(await find(notebook, query)).toEqual(expected);
  expect(searchWords(await note.words(), query).map(({ term }) => term)).toEqual(expected);
});

it("puts the word itself ahead of any number of words that mention it", async () => {
  const notebook = await openTestNotebook();
  const mentions = numberedTerms(80, "a").map((term) => ({ term, meaning: "to run" }));
  await seedNote(notebook, [...mentions, "runner", "run"]);
  const terms = await find(notebook, "run");
  expect(terms.slice(0, 2)).toEqual(["run", "runner"]);
  expect(terms).toHaveLength(MOST_MATCHES);
});

it("leaves out the words of deleted notes", async () => {
  const notebook = await openTestNotebook();
  const note = await seedNote(notebook, ["leaf"]);
  await notebook.write((transaction) => deleteNote(transaction, note.id));
  expect(await find(notebook, "leaf")).toEqual([]);
});

it("matches titles whatever their accents, but by their numbers", () => {
  expect(titleMatches("Capítulo 2", "capitulo2")).toBe(true);
  expect(titleMatches("Capítulo 1", "capitulo2")).toBe(false);
});
