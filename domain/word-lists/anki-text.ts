import { Parser } from "htmlparser2";

import type { ColumnRole } from "./column-names";
import { linesOf } from "./lines";
import { sampleOf } from "./table";

const HEADER =
  /^#\s*(separator|html|tags|columns|notetype|deck|if matches|(?:notetype|deck|tags|guid) column)\s*:(.*)$/i;

const SEPARATORS_BY_NAME = new Map([
  ["tab", "\t"],
  ["comma", ","],
  ["semicolon", ";"],
  ["pipe", "|"],
  ["colon", ":"],
  ["space", " "],
]);

const DECLARED_ROLES: [string, ColumnRole][] = [
  ["guid column", "ignored"],
  ["notetype column", "ignored"],
  ["deck column", "deck"],
  // Anki's star is the tag "marked".
  ["tags column", "highlighted"],
];

export interface AnkiHeaders {
  separator: string | undefined;
  isHtml: boolean | undefined;
  /** The column names, still joined by the separator. */
  columns: string;
  declaredRoles: Map<number, ColumnRole>;
  /** The text with its header lines emptied, so that every row keeps its line number. */
  body: string;
}

/** Reads the `#key:value` lines at the top of Anki's text files. Null for any other text. */
export function readAnkiHeaders(text: string): AnkiHeaders | null {
  const values = new Map<string, string>();
  let end = 0;
  for (const line of sampleOf(linesOf(text))) {
    if (!line.text.startsWith("#")) {
      break;
    }
    const [, key, value = ""] = HEADER.exec(line.text) ?? [];
    if (key) {
      values.set(key.toLowerCase(), value);
      end = line.offset + line.text.length;
    }
  }
  if (values.size === 0) {
    return null;
  }
  // A spreadsheet that saves the file again pads these lines with separators.
  const wordAt = (key: string) => /\w+/.exec(values.get(key) ?? "")?.[0].toLowerCase() ?? "";
  return {
    separator: SEPARATORS_BY_NAME.get(wordAt("separator")) ?? values.get("separator")?.[0],
    isHtml: values.has("html") ? wordAt("html") === "true" : undefined,
    columns: values.get("columns") ?? "",
    declaredRoles: new Map(
      DECLARED_ROLES.filter(([key]) => values.has(key)).map(([key, role]) => [
        Number(wordAt(key)) - 1,
        role,
      ])
    ),
    body: text.slice(0, end).replace(/.+/g, "") + text.slice(end),
  };
}

/** What gives away an export from before Anki wrote headers. */
export const ANKI_MARKUP = /<br ?\/?>|<\/div>|<img src=|&nbsp;|\[sound:/i;

const SOUND = /\[sound:[^[\]]*\]/g;
const CLOZE = /\{\{c\d+::([^{}]*)\}\}/g;
const BLOCK_TAG = /^(?:div|p|li|tr|hr|h\d)$/;
const UNSEEN_TAG = /^(?:style|script|rp)$/;
// Parsing slows with the square of the nesting. A field with more tags is left as it is: too long.
const MOST_TAGS = 2_000;

function htmlToText(html: string): string {
  const lines: string[] = [];
  let line = "";
  let isSeen = true;
  const meetTag = (name: string, opens: boolean) => {
    if (name === "br" ? opens : BLOCK_TAG.test(name) && line.trim() !== "") {
      lines.push(line.trim());
      line = "";
    } else if (name === "rt") {
      line += opens ? "[" : "]";
    } else if (name === "td" && !opens) {
      line += " ";
    } else if (UNSEEN_TAG.test(name)) {
      isSeen = !opens;
    }
  };
  new Parser({
    onopentagname: (name) => meetTag(name, true),
    onclosetag: (name) => meetTag(name, false),
    ontext: (text) => (line += isSeen ? text : ""),
  }).end(html.replaceAll("&nbsp;", " "));
  return [...lines, line.trim()].join("\n");
}

/** An Anki field as its card shows it. Ruby text comes out in Anki's own form, `学校[がっこう]`. */
export function plainField(field: string, isHtml: boolean): string {
  const shown = field
    .replace(SOUND, "")
    .replace(CLOZE, (_, answerAndHint: string) => answerAndHint.split("::")[0] ?? "");
  const needsParsing =
    isHtml && /[<&]/.test(shown) && shown.split("<", MOST_TAGS).length < MOST_TAGS;
  return needsParsing ? htmlToText(shown) : shown;
}
