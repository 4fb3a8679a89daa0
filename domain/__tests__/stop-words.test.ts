import { isStopWord } from "../stop-words";

test.each([
  ["The", "en"],
  ["a", "en"],
  ["el", "es"],
  ["的", "zh"],
  ["嗎", "zh"],
  ["を", "ja"],
] as const)("%s is a stop-word in %s", (text, lang) => {
  expect(isStopWord(text, lang)).toBe(true);
});

test.each([
  ["make", "en"],
  ["constructor", "en"],
  ["el", "en"],
  ["él", "es"],
  ["está", "es"],
  ["说", "zh"],
  ["する", "ja"],
] as const)("%s is vocabulary in %s", (text, lang) => {
  expect(isStopWord(text, lang)).toBe(false);
});
