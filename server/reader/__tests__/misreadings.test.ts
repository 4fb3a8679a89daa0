import { closeLanguageThreads } from "@/server/language/threads";
import { tokensOfPage } from "../misreadings";

afterAll(closeLanguageThreads);

test("restores ü and í only where the word as read does not exist", async () => {
  const text = "la cigieña sin vergiienza vivia hacia Lidia";
  const tokens = await tokensOfPage({ text, lang: "es", hardToRead: false });
  expect(tokens.map((token) => token.text).join(" ")).toBe(
    "la cigüeña sin vergüenza vivía hacia Lidia"
  );
});

test.each([
  ["then strain,\nThe rest of\nthe fat keeps.", "then strain."],
  ["then strain,\nMary said, and\nleft.", "then strain, Mary said, and left."],
  ["We feel the strain,\nThe wind, the rain.", "We feel the strain, The wind, the rain."],
])("a comma becomes a full stop only before a new sentence: %j", async (text, sentence) => {
  const tokens = await tokensOfPage({ text, lang: "en", hardToRead: false });
  expect(tokens).toContainEqual({ text: "strain", sentence });
});

test("drops unknown words only from a page that was hard to read", async () => {
  const page = { text: "green lcaf", lang: "en" } as const;
  expect(await tokensOfPage({ ...page, hardToRead: true })).toMatchObject([{ text: "green" }]);
  expect(await tokensOfPage({ ...page, hardToRead: false })).toHaveLength(2);
});
