import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { zipSync } from "fflate";
import Papa from "papaparse";

import { readList, workbookOf } from "@/test/helpers/word-lists";

import { openFile } from "../open-file";

function open(name: string, bytes: Uint8Array) {
  return openFile({ name, size: bytes.length, read: async () => bytes });
}

async function readFile(name: string, bytes: Uint8Array) {
  const [list] = await open(name, bytes);
  return readList(list?.content ?? "");
}

const HEADER = ["Term", "Meaning", "Example"];
const ROWS = [
  ["niño", "boy, child", "El niño dijo: «¡hola!»"],
  ["árbol", "tree; mast", ""],
  ["hora", 'time: 9:00, or "hour"', "¿Qué hora es?"],
  ["estar", "", ""],
];
const WORDS = [
  { term: "niño", meaning: "boy, child", examples: ["El niño dijo: «¡hola!»"] },
  { term: "árbol", meaning: "tree; mast" },
  { term: "hora", meaning: 'time: 9:00, or "hour"', examples: ["¿Qué hora es?"] },
  { term: "estar" },
];

describe("the same list saved in other ways", () => {
  const layouts = {
    "as it is": [HEADER, ...ROWS],
    "without a header": ROWS,
    "with a header in capitals": [HEADER.map((label) => ` ${label.toUpperCase()} `), ...ROWS],
    "with empty rows": [[], HEADER, ...ROWS.flatMap((row) => [row, ["", "", ""], []])],
    "under a title": [["Unit 3: people, places"], [], HEADER, ...ROWS],
    "right under a padded title": [["Unit 3", "", ""], HEADER, ...ROWS],
    "with its columns reversed": [HEADER, ...ROWS].map((row) => [...row].reverse()),
    "with empty columns around it": [HEADER, ...ROWS].map((row) => ["", ...row, ""]),
  };
  const encodings = [
    (text: string) => Buffer.from(text),
    (text: string) => Buffer.from(text.normalize("NFD")),
    (text: string) => Buffer.from(`\ufeff${text}`),
    (text: string) => Buffer.from(`\ufeff${text}`, "utf16le"),
    (text: string) => Buffer.from(`\ufeff${text}`, "utf16le").swap16(),
    (text: string) => Buffer.from(text, "latin1"),
  ];

  describe.each(Object.entries(layouts))("%s", (_, rows) => {
    it.each([",", ";", "\t", "|"])("separated by %j", async (delimiter) => {
      for (const newline of ["\n", "\r\n", "\r"]) {
        for (const quotes of [false, true]) {
          for (const encode of encodings) {
            const bytes = encode(Papa.unparse(rows, { delimiter, newline, quotes }));
            expect((await readFile("list.csv", bytes)).words).toEqual(WORDS);
          }
        }
      }
    });

    it("as a workbook", async () => {
      expect((await readFile("list.xlsx", await workbookOf({ rows }))).words).toEqual(WORDS);
    });
  });

  it("reads two short lines in Windows-1252", async () => {
    const { words } = await readFile("list.csv", Buffer.from("niño;boy\r\nsol;sun\r\n", "latin1"));
    expect(words[0]).toEqual({ term: "niño", meaning: "boy" });
  });

  it("reads a long file whose only accent comes last", async () => {
    const { words } = await readFile("list.csv", Buffer.from(`${"sol,sun\n".repeat(20_000)}niño`));
    expect(words.at(-1)).toEqual({ term: "niño" });
  });

  it.each([
    ["shift_jis", "単語,読み,意味\n学校,がっこう,school\n食べる,たべる,to eat"],
    ["gbk", "单词,释义\napple,苹果\nschool,学校\nwe,我们的"],
    [
      "euc-kr",
      "단어,뜻\napple,사과\nschool,학교\ngo,가다\nstudy,공부하다\nfriend,친구\nlove,사랑하다",
    ],
  ])("reads %s as UTF-8 reads", async (encoding, text) => {
    const { words } = await readFile("list.csv", createMultibyteEncoder(encoding)(text));
    expect(words).toEqual(readList(text).words);
  });
});

describe("workbooks", () => {
  it("offers each sheet that has cells, and names a lone one after the file", async () => {
    const sheets = { "Unit 1": [["sol", "sun"]], Spare: [], "Unit 2": [["mar", "sea"]] };
    const namesIn = async (bytes: Buffer) => (await open("A1.xlsx", bytes)).map(({ name }) => name);
    expect(await namesIn(await workbookOf(sheets))).toEqual(["Unit 1", "Unit 2"]);
    expect(await namesIn(await workbookOf({ Sheet1: ROWS }))).toEqual(["A1"]);
  });

  it("reads numbers and truth values as text, and refuses what became a date", async () => {
    const rows = [["diez", 10], [], ["cierto", true], ["medio", new Date("2027-01-02")]];
    const { words, reasons } = await readFile("list.xlsx", await workbookOf({ rows }));
    expect(words).toEqual([
      { term: "diez", meaning: "10" },
      { term: "cierto", meaning: "true" },
    ]);
    expect(reasons).toEqual([[4, "dateCell"]]);
  });

  it("splits lines that were pasted into the first column", async () => {
    const bytes = await workbookOf({ rows: [["sol - sun"], ["mar - sea"]] });
    expect((await readFile("list.xlsx", bytes)).words[1]).toEqual({ term: "mar", meaning: "sea" });
  });
});

describe("files of other kinds", () => {
  it.each([
    ["deck.apkg", 10, "ankiPackage"],
    ["Unit 3.PDF", 10, "document"],
    ["list.numbers", 10, "otherSpreadsheet"],
    ["list.csv", 50 * 1024 * 1024 + 1, "tooLarge"],
  ])("refuses %s of %d bytes without reading it", async (name, size, code) => {
    const read = jest.fn();
    await expect(openFile({ name, size, read })).rejects.toMatchObject({ code });
    expect(read).not.toHaveBeenCalled();
  });

  it.each([
    ["document", Buffer.from("%PDF-1.7\n")],
    ["picture", Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ["otherSpreadsheet", Buffer.from([0xd0, 0xcf, 0x11, 0xe0])],
    ["unreadable", zipSync({ "notes.txt": Buffer.from("sol") })],
    ["unreadable", Buffer.from("PK\x03\x04 cut short")],
    ["tooLarge", zipSync({ "xl/sheet1.xml": new Uint8Array(51 * 1024 * 1024) }, { level: 1 })],
  ])("says %s whatever the file is called", async (code, bytes) => {
    await expect(open("list.csv", bytes)).rejects.toMatchObject({ code });
  });
});
