import fc from "fast-check";

import { STUDY_LANGUAGES } from "@/domain/languages";
import { TEXT_LIMITS, type TextField } from "@/domain/limits";
import { cleanField, cutText } from "@/domain/text";
import type { ExportScope } from "@/domain/word-lists/outline";
import type { Destination } from "@/domain/word-lists/plan";
import { writeList, type ExportFormat } from "@/domain/word-lists/write";
import { numberedTerms, openTestNotebook, seedNote } from "@/test/helpers/notebook";
import { readList } from "@/test/helpers/word-lists";

import { createFolder } from "../folders";
import { readLibrary } from "../library";
import type { Notebook } from "../notebook";
import { addWords } from "../placement";
import { importList, previewImport, readExport, undoImport } from "../word-lists";

const NEW_NOTE: Destination = { title: "List", lang: "en" };

let notebook: Notebook;
beforeEach(async () => {
  notebook = await openTestNotebook();
});

const preview = (text: string, destination: Destination = NEW_NOTE, from = notebook) =>
  from.read((reader) => previewImport(reader, readList(text).entries, destination));

const bringIn = (text: string, destination: Destination = NEW_NOTE, into = notebook) =>
  into.write((transaction) => importList(transaction, readList(text).entries, destination));

const takeOut = async (format: ExportFormat, scope: ExportScope = "notebook", from = notebook) =>
  writeList(await from.read((reader) => readExport(reader, scope)), format);

async function shelves() {
  const { folders, notes } = await notebook.read(readLibrary);
  const folderOf = (id: string | null) => folders.find((folder) => folder.id === id)?.name ?? "";
  return notes.map((note) => `${folderOf(note.folderId)}/${note.title}: ${note.wordCount}`);
}

/** All that an export promises to carry, by folder, note and language. */
async function contentsOf(source: Notebook) {
  const { notes, emptyFolders } = await source.read((reader) => readExport(reader, "notebook"));
  const wordsByNote = notes.map(({ folder, title, lang, words }) => [
    JSON.stringify([folder, title, lang]),
    words.map((word) => {
      const { term, reading, meaning, partOfSpeech, examples, sentence, memo, highlighted } = word;
      return [
        term,
        word.lang,
        reading,
        meaning,
        partOfSpeech,
        examples,
        sentence,
        memo,
        highlighted,
      ];
    }),
  ]);
  return { notes: Object.fromEntries(wordsByNote), emptyFolders: new Set(emptyFolders) };
}

describe("importing", () => {
  it("saves the list's text as the learner's own, and leaves the rest to enrichment", async () => {
    const note = await seedNote(notebook, [], { lang: "es" });
    await bringIn("ser\tto be\nestar", { noteId: note.id, lang: "es" });
    expect(await note.words()).toMatchObject([
      { term: "ser", meaning: "to be", editedFields: ["meaning"], enrichState: "pending" },
      { term: "estar", lang: "es", editedFields: [], enrichState: "pending" },
    ]);
  });

  it("previews duplicates with their lines, and writes nothing", async () => {
    const note = await seedNote(notebook, ["Sun"]);
    const plan = await preview("sun\nsea\nSEA", { noteId: note.id, lang: "en" });
    expect(plan.wordCount).toBe(1);
    expect(plan.skipped).toEqual([
      { line: 3, excerpt: "SEA", reason: { code: "repeated", firstLine: 2 } },
      { line: 1, excerpt: "sun", reason: { code: "inNote", title: "Chapter 1" } },
    ]);
    expect(await note.terms()).toEqual(["Sun"]);
  });

  it("makes a long list a folder of numbered notes, and adds none of it twice", async () => {
    await bringIn(numberedTerms(1_001).join("\n"));
    const folder = ["List/List (1): 500", "List/List (2): 500", "List/List (3): 1"];
    expect(await shelves()).toEqual(folder);
    expect((await preview(numberedTerms(1_003).join("\n"))).wordCount).toBe(2);
  });

  it("fills a chosen note, and goes on in numbered ones", async () => {
    const note = await seedNote(notebook, numberedTerms(499));
    await bringIn("sun\nsea\nsky", { noteId: note.id, lang: "en" });
    expect(await shelves()).toEqual(["/Chapter 1: 500", "Chapter 1/Chapter 1 (2): 2"]);
  });

  it("refuses as a whole a list that needs too many notes", async () => {
    const rows = numberedTerms(101, "Unit").map((title) => `sun,${title},Course`);
    const text = ["Term,Note,Folder", ...rows].join("\n");
    expect((await preview(text)).notesOverLimit).toBe(1);
    await expect(bringIn(text)).rejects.toMatchObject({ code: "notesFull" });
    expect(await notebook.read(readLibrary)).toEqual({ folders: [], notes: [] });
  });

  it("leaves nothing behind when the disk fills half way", async () => {
    await notebook.read((reader) => reader.query("PRAGMA max_page_count = 200"));
    await expect(bringIn(numberedTerms(5_000).join("\n"))).rejects.toThrow(/full/);
    expect(await notebook.read(readLibrary)).toEqual({ folders: [], notes: [] });
  });
});

describe("undoing", () => {
  it("takes back the words, notes and folders, and nothing else", async () => {
    const note = await seedNote(notebook, ["sun"]);
    const before = await contentsOf(notebook);
    const text = ["sun", ...numberedTerms(600)].join("\n");
    const receipt = await bringIn(text, { noteId: note.id, lang: "en" });
    await notebook.write((transaction) => undoImport(transaction, receipt));
    expect(await contentsOf(notebook)).toEqual(before);
  });

  it("keeps a new note that has gained a word since", async () => {
    const receipt = await bringIn("sun\nsea");
    await notebook.write(async (transaction) => {
      await addWords(transaction, receipt.notes[0]?.id ?? "", [{ term: "sky", lang: "en" }]);
      await undoImport(transaction, receipt);
    });
    expect(await shelves()).toEqual(["/List: 1"]);
  });
});

describe("exporting", () => {
  const AWKWARD = ["#tag", "-ing", "=1+1", "'=1", "@home", "x;=1", "学校[がっこう]", "<b>&amp;"];
  const awkwardWords = [
    ...AWKWARD.map((text) => ({ term: text, meaning: text })),
    {
      term: "1. quoted",
      meaning: 'a "b", c\nd',
      memo: "[sound:x.mp3] {{c1::x}}",
      highlighted: true,
    },
  ];

  it.each(["csv", "anki"] as const)(
    "brings awkward text back unchanged from %s",
    async (format) => {
      const folder = await notebook.write((transaction) => createFolder(transaction, "=Odd"));
      await seedNote(notebook, awkwardWords, { folderId: folder.id });
      const text = await takeOut(format);
      const other = await openTestNotebook();
      await bringIn(text, NEW_NOTE, other);
      expect(await contentsOf(other)).toEqual(await contentsOf(notebook));

      const again = await preview(text, NEW_NOTE, other);
      expect(again).toMatchObject({ wordCount: 0, notes: [], newFolders: [] });
      expect(again.skipped).toHaveLength(awkwardWords.length);
    }
  );

  it("writes CSV that Excel reads as UTF-8 and runs nothing of", async () => {
    await seedNote(notebook, awkwardWords, { title: "+1" });
    const text = await takeOut("csv");
    expect(text.startsWith("\ufeffTerm,Reading,Meaning,")).toBe(true);
    expect(text).toContain(`"'=1+1",,"'=1+1"`);
    expect(text).not.toMatch(/(?:^|,)"?[-=+@]/m);
  });

  it("writes Anki's headers, a whole Basic card, and no row that Anki takes for a comment", async () => {
    await seedNote(notebook, [{ term: "#a", reading: "r", meaning: "x < y", examples: ["Ex."] }]);
    const lines = (await takeOut("anki")).split("\n");
    expect(lines.slice(0, 2)).toEqual(["#separator:tab", "#html:true"]);
    expect(lines[2]).toMatch(/^#columns:Front\tBack\tReading\tMeaning\t/);
    expect(lines[5]).toMatch(/^"#a"\tr<br>x &lt; y<br><i>Ex\.<\/i>\t/);
  });

  it("keeps to the chosen note or folder", async () => {
    const folder = await notebook.write((transaction) => createFolder(transaction, "Course"));
    await seedNote(notebook, ["sun"], { folderId: folder.id });
    const loose = await seedNote(notebook, ["sea"]);
    expect(readList(await takeOut("csv", { folderId: folder.id })).words).toEqual([
      { term: "sun" },
    ]);
    expect(readList(await takeOut("csv", { noteId: loose.id })).words).toEqual([{ term: "sea" }]);
  });

  it("brings any notebook back from its CSV, and adds nothing to the one it came from", async () => {
    const piece = fc.oneof(
      fc.constantFrom(
        ...AWKWARD,
        ..."\",;\t\n|'#=-+ ".split(""),
        "```",
        "---",
        "Term",
        "#N/A",
        "𠮟"
      ),
      fc.string({ unit: "grapheme", maxLength: 4 })
    );
    const text = (field: TextField) =>
      fc
        .array(piece, { maxLength: 5 })
        .map((pieces) => cutText(cleanField(field, pieces.join("")), TEXT_LIMITS[field]));
    const name = (field: TextField) => fc.oneof(fc.constant("Verbs"), text(field).filter(Boolean));
    const lang = fc.constantFrom(...STUDY_LANGUAGES);
    const word = fc.record({
      term: name("term"),
      lang,
      reading: text("reading"),
      meaning: text("meaning"),
      partOfSpeech: text("partOfSpeech"),
      examples: fc.array(text("examples"), { maxLength: 3 }),
      sentence: text("sentence"),
      memo: text("memo"),
      highlighted: fc.boolean(),
    });
    const words = fc.array(word, { maxLength: 4 });
    const note = fc.record({ title: name("title"), lang, folder: fc.nat(3), words });
    const folders = fc.array(name("name"), { maxLength: 3 });

    await fc.assert(
      fc.asyncProperty(folders, fc.array(note, { maxLength: 5 }), async (names, notes) => {
        const [source, copy] = [await openTestNotebook(), await openTestNotebook()];
        const made = await source.write((transaction) =>
          Promise.all(names.map((folderName) => createFolder(transaction, folderName)))
        );
        for (const { folder, words: seeds, ...draft } of notes) {
          await seedNote(source, seeds, { ...draft, folderId: made[folder]?.id ?? null });
        }
        const csv = await takeOut("csv", "notebook", source);
        await bringIn(csv, NEW_NOTE, copy);
        expect(await contentsOf(copy)).toEqual(await contentsOf(source));
        expect(await preview(csv, NEW_NOTE, source)).toMatchObject({ notes: [], newFolders: [] });
      }),
      { seed: 20_270_107, numRuns: 200 }
    );
  });
});
