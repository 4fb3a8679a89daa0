import { splitAtMentions } from "../mentions";
import { googleTranslateLink, wordReferenceLink } from "../outside-links";
import { spokenText } from "../pronunciation";

it.each([
  ["en", "cat", null, "The Cat and two cats scatter.", ["Cat", "cats"]],
  ["en", "stop", null, "He stopped, stopping us.", ["stopped", "stopping"]],
  ["en", "fled", "flee", "They flee, as we fled.", ["flee", "fled"]],
  ["en", "he", null, "Her hero, he is.", ["he"]],
  ["en", "don't", null, "Don’t go.", ["Don’t"]],
  ["en", "c++ (", null, "I like c++ (a lot).", []],
  ["es", "hablar", null, "Hablamos y habló.", ["Hablamos", "habló"]],
  ["es", "año", null, "Un baño al año.", ["año"]],
  ["ja", "食べる", null, "朝ご飯を食べました。", ["食べ"]],
  ["ja", "する", null, "すしを注文する。", ["する"]],
  ["zh", "银行", null, "我去银行。", ["银行"]],
] as const)("marks the %s word %s in a sentence", (lang, term, baseForm, text, marked) => {
  const pieces = splitAtMentions(text, { lang, term, baseForm });
  expect(pieces.filter((_piece, index) => index % 2 === 1)).toEqual(marked);
  expect(pieces.join("")).toBe(text);
});

it.each([
  ["ja", "辛い", "つらい", "つらい"],
  ["ja", "辛い", "tsurai", "辛い"],
  ["en", "leaf", "/lif/", "leaf"],
  ["zh", "银行", "yínháng", "银行"],
] as const)("speaks the %s word %s, read %s, as %s", (lang, term, reading, spoken) => {
  expect(spokenText({ lang, term, reading })).toBe(spoken);
});

it("links to the learner's language pair, with the term as plain text", () => {
  expect(wordReferenceLink({ term: "and/or?", lang: "en" }, "ko")).toBe(
    "https://www.wordreference.com/enko/and%2For%3F"
  );
  expect(wordReferenceLink({ term: "niño", lang: "es" }, "ja")).toBe(
    "https://www.wordreference.com/esen/ni%C3%B1o"
  );
  expect(googleTranslateLink({ term: "R&D", lang: "en" }, "zh")).toBe(
    "https://translate.google.com/?sl=en&tl=zh-CN&text=R%26D&op=translate"
  );
});
