import { closeLanguageThreads } from "@/server/language/threads";

import { isOrdinaryWord, lookUp } from "../look-up";
import { pronounce } from "../spanish/pronunciation";

afterAll(closeLanguageThreads);

test("an inflected word has its base form's entry and its own reading", async () => {
  expect(await lookUp("tuvo", "es", "en")).toMatchObject({
    baseForm: "tener",
    reading: "/ˈtubo/",
    partOfSpeech: "verb",
    meaning: "to have",
  });
  expect(await lookUp("tuvo", "es", "de")).toMatchObject({ baseForm: "tener", meaning: null });
});

test.each([
  ["mano", null, "hand"],
  ["Casa", null, "house"],
  ["hermana", null, "sister"],
  ["¿Dónde?", null, "where"],
  ["hizo", "hacer", "to do"],
  ["puedo", "poder", "to be able to"],
  ["jugábamos", "jugar", "to play"],
  ["dámelo", "dar", "to give"],
  ["decírselo", "decir", "to say"],
  ["comiéndolo", "comer", "to eat"],
  ["levántate", "levantarse", "to get up"],
  ["quejó", "quejarse", "to complain"],
  ["devuelto", "devolver", "to return"],
  ["echo de menos", "echar de menos", "to miss"],
  ["luces", "luz", "light"],
  ["países", "país", "country"],
  ["nueva", "nuevo", "new"],
  ["riquísima", "rico", "rich"],
  ["arbol", "árbol", "tree"],
])("%s (base form %s) means %s", async (term, baseForm, meaning) => {
  expect(await lookUp(term, "es", "en")).toMatchObject({
    baseForm,
    meaning: expect.stringContaining(meaning),
  });
});

test.each([
  ["fue", ["ser", "ir"]],
  ["vino", [null, "venir"]],
])("%s offers each word that it can be", async (term, baseForms) => {
  const entry = await lookUp(term, "es", "en");
  expect(entry?.senses.map(({ baseForm }) => baseForm)).toEqual(expect.arrayContaining(baseForms));
});

test.each([
  ["mano", "feminine noun"],
  ["leche", "feminine noun"],
  ["canciones", "feminine noun"],
  ["día", "masculine noun"],
  ["tren", "masculine noun"],
  ["estudiante", "noun"],
])("%s is a %s", async (term, partOfSpeech) => {
  expect(await lookUp(term, "es", "ko")).toMatchObject({ partOfSpeech });
});

test.each([
  ["niño", "/ˈniɲo/"],
  ["ciudad", "/θjuˈdad/"],
  ["guerra", "/ˈɡera/"],
  ["pero", "/ˈpeɾo/"],
  ["pingüino", "/pinˈɡwino/"],
  ["país", "/paˈis/"],
  ["estoy", "/esˈtoi/"],
  ["hablar", "/aˈblaɾ/"],
  ["examen", "/ekˈsamen/"],
  ["gente que llega", "/ˈxente ke ˈʝeɡa/"],
  ["rápidamente", "/ˌrapidaˈmente/"],
  ["mp3", null],
])("%s is read %s", (term, reading) => {
  expect(pronounce(term)).toBe(reading);
});

test.each([
  ["Tuvo", true],
  ["niños", true],
  ["Madrid", false],
  ["biblio", false],
])("%s is an ordinary word: %s", async (word, expected) => {
  expect(await isOrdinaryWord(word, "es")).toBe(expected);
});
