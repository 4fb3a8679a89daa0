import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { INTERFACE_LANGUAGES, type InterfaceLanguage } from "@/domain/languages";

import { RESOURCES } from "..";

const SOURCE_FOLDERS = ["app", "components", "hooks", "store", "services", "database", "domain"];
const PLURAL_FORM = /_(one|other)$/;

function flatten(node: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]: [string, string | object]) =>
    typeof value === "string" ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );
}

function textsOf(language: InterfaceLanguage): Map<string, string> {
  return new Map(flatten(RESOURCES[language].translation));
}

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, captured = ""]) => captured);
}

/** A singular may spell out its number, so `count` is not required of it. */
function placeholders(key: string, text = ""): string {
  const names = captures(text, /\{\{\s*(\w+)/g);
  const required = names.filter((name) => !(name === "count" && key.endsWith("_one")));
  return [...new Set(required)].sort().join();
}

function readSource(): string {
  return SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" })
      .filter((file) => /\.tsx?$/.test(file) && !file.includes("__tests__"))
      .map((file) => readFileSync(path.join(folder, file), "utf8"))
  ).join("\n");
}

/** A key is used if it is quoted whole, or fits a template whose gaps are names in the source. */
function unusedKeys(keys: string[], source: string): string[] {
  const templates = captures(source, /`(\w+\.[\w.]*\$\{[^`]*)`/g)
    .map((template) => template.replace(/\$\{[^}]*\}/g, "*"))
    .filter((template) => /^[\w.*]+$/.test(template))
    .map(
      (template) => new RegExp(`^${template.replaceAll(".", "\\.").replaceAll("*", "([^.]+)")}$`)
    );
  const isNamed = (name: string) => new RegExp(`\\b${name}\\b`).test(source);
  return keys.filter(
    (key) =>
      !source.includes(`"${key}"`) &&
      !templates.some((template) => template.exec(key)?.slice(1).every(isNamed))
  );
}

const english = textsOf("en");

describe.each(INTERFACE_LANGUAGES)("the %s interface", (language) => {
  const texts = textsOf(language);
  const keysWhere = (isFaulty: (key: string, text: string) => boolean) =>
    [...texts].filter(([key, text]) => isFaulty(key, text)).map(([key]) => key);

  test("has a text for every English key, and no other keys", () => {
    expect([...english.keys()].filter((key) => !texts.get(key)?.trim())).toEqual([]);
    expect(keysWhere((key) => !english.has(key))).toEqual([]);
  });

  test("has the placeholders that English has", () => {
    expect(
      keysWhere((key, text) => placeholders(key, text) !== placeholders(key, english.get(key)))
    ).toEqual([]);
  });

  test("has both plural forms, since Hermes has no plural rules to rule one out", () => {
    const lacksForm = (key: string) =>
      ["_one", "_other"].some((form) => !texts.has(key.replace(PLURAL_FORM, form)));
    expect(keysWhere(lacksForm)).toEqual([]);
  });

  test("nests only keys that exist", () => {
    expect(
      keysWhere((_key, text) => captures(text, /\$t\(([\w.]+)\)/g).some((key) => !texts.has(key)))
    ).toEqual([]);
  });
});

test("the app uses every key", () => {
  const keys = new Set([...english.keys()].map((key) => key.replace(PLURAL_FORM, "")));
  expect(unusedKeys([...keys], readSource())).toEqual([]);
});

test("an unused key is found, also among those that a template could reach", () => {
  const source = 'const SORTS = ["added"]; t("note.sort"); t(`note.sorts.${sort}`);';
  const keys = ["note.sort", "note.order", "note.sorts.added", "note.sorts.random"];
  expect(unusedKeys(keys, source)).toEqual(["note.order", "note.sorts.random"]);
});
