import type { ScanResult } from "../scan";
import { selectedWords, startReview } from "../scan-review";

function reviewOf(texts: string[]) {
  const tokens = texts.map((text) => ({ text }));
  const review = startReview({ lang: "en", tokens, reader: "print", hardToRead: false });
  return { ...review, texts: review.tokens.map(({ text }) => text) };
}

const numbered = (length: number) => Array.from({ length }, (_, index) => `word${index}`);

test("every word is shown in page order, and stop-words start deselected", () => {
  expect(reviewOf(["the", "road", "to", "London"])).toMatchObject({
    texts: ["the", "road", "to", "London"],
    selected: ["road", "London"],
    dropped: 0,
  });
});

test("past 200 words, only as many stop-words as needed are dropped", () => {
  expect(reviewOf(["the", "a", ...numbered(199)])).toMatchObject({
    texts: ["the", ...numbered(199)],
    dropped: 1,
  });
});

test("when that is not enough, the last words of the page go too", () => {
  expect(reviewOf(["the", ...numbered(250)])).toMatchObject({
    texts: numbered(200),
    selected: numbered(200),
    dropped: 51,
  });
});

test.each([
  ["ai", "ai"],
  ["print", "dictionary"],
] as const)("words read by %s bring their sentence, and a reading marked %s", (reader, source) => {
  const found = { reading: "がっこう", sentence: "学校に行く。" };
  const tokens = [{ text: "学校", ...found }, { text: "に" }];
  const result: ScanResult = { lang: "ja", tokens, reader, hardToRead: false };
  expect(selectedWords(startReview(result))).toEqual([
    { term: "学校", lang: "ja", scanned: { ...found, source } },
  ]);
});
