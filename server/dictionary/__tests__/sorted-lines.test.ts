import { array, assert, constantFrom, property, string } from "fast-check";

import { linesStartingWith } from "../sorted-lines";

const word = string({ unit: constantFrom("a", "b", "ñ", "語", "𠮟"), minLength: 1, maxLength: 4 });

test("the search finds what reading every line would", () => {
  assert(
    property(array(word, { maxLength: 60 }), word, (words, prefix) => {
      const lines = words.toSorted((first, second) =>
        Buffer.from(first).compare(Buffer.from(second))
      );
      const file = Buffer.from(lines.map((line) => `${line}\n`).join(""));
      expect(linesStartingWith(file, prefix)).toEqual(
        lines.filter((line) => line.startsWith(prefix))
      );
    }),
    { seed: 1, numRuns: 500 }
  );
});
