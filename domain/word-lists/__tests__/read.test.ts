import { readList } from "@/test/helpers/word-lists";

import { withRole } from "../columns";
import { guessLanguage } from "../guess-language";
import { LIST_LIMITS } from "../refusal";

function pairsIn(...parameters: Parameters<typeof readList>): string[] {
  return readList(...parameters).words.map((word) => Object.values(word).join(" ⇒ "));
}

describe("separators", () => {
  it.each([
    ["hora,time: 9:00\nsol,sun", ["hora ⇒ time: 9:00", "sol ⇒ sun"]],
    ["banco;bank, bench\nsol;sun", ["banco ⇒ bank, bench", "sol ⇒ sun"]],
    ["banco;bank, bench", ["banco ⇒ bank, bench"]],
    ["ir,to go; to leave\nser,to be; to exist", ["ir ⇒ to go; to leave", "ser ⇒ to be; to exist"]],
    ["ser\tto be\nestar\nir\tto go; to leave", ["ser ⇒ to be", "estar", "ir ⇒ to go; to leave"]],
    ["give up\nrun", ["give up", "run"]],
    ["give up\nyes, please\nmother-in-law", ["give up", "yes, please", "mother-in-law"]],
    ["1. sol - sun\n2. mar - sea", ["sol ⇒ sun", "mar ⇒ sea"]],
    ["1.\tsol – sun\n2.\tmar—sea", ["sol ⇒ sun", "mar ⇒ sea"]],
    ["- **sol**: sun\n- **hora**: time: 9:00", ["sol ⇒ sun", "hora ⇒ time: 9:00"]],
    ["-ing - suffix\n1.5 liters - a bottle", ["-ing ⇒ suffix", "1.5 liters ⇒ a bottle"]],
    ["go, went - ir\nbe, was - ser", ["go, went ⇒ ir", "be, was ⇒ ser"]],
    ["sol - sun - a star\nmar - sea\nluna -", ["sol ⇒ sun - a star", "mar ⇒ sea", "luna"]],
    ["sol - sun\nmar: sea\nluna = moon", ["sol ⇒ sun", "mar ⇒ sea", "luna ⇒ moon"]],
    ["sol   = sun\nluna  = moon", ["sol ⇒ sun", "luna ⇒ moon"]],
    ["give up   rendirse\nrun       correr", ["give up ⇒ rendirse", "run ⇒ correr"]],
    ["give up 放弃，投降\napple n. 苹果", ["give up ⇒ 放弃，投降", "apple ⇒ n. 苹果"]],
    ["1、苹果：apple\n2、学校：school", ["苹果 ⇒ apple", "学校 ⇒ school"]],
    ["sol, sun\nbanco, bank, bench", ["sol ⇒ sun", "banco ⇒ bank, bench"]],
    ["apple, pear, give up, fig", ["apple", "pear", "give up", "fig"]],
    ["| Word | Meaning |\n| --- | --- |\n| sol | sun, star |", ["sol ⇒ sun, star"]],
    ["sep=;\nsol,luna;sun,moon", ["sol,luna ⇒ sun,moon"]],
    ["constructor,builder\n__proto__,toString", ["constructor ⇒ builder", "__proto__ ⇒ toString"]],
  ])("reads %j", (text, pairs) => {
    expect(pairsIn(text)).toEqual(pairs);
  });

  it("follows a separator that the learner chooses", () => {
    expect(pairsIn("yes, please\nno, thanks", { separator: "" })).toHaveLength(2);
    expect(pairsIn("yes, please", { separator: "" })).toEqual(["yes, please"]);
    expect(pairsIn("sol$$sun\n\nmar$$sea", { separator: "$$" })).toEqual([
      "sol ⇒ sun",
      "mar ⇒ sea",
    ]);
  });
});

describe("Quizlet, which quotes nothing", () => {
  it.each([
    "banco\tbank, bench\nmil\t1,000\nir\tto go; to leave",
    "banco,bank, bench\nmil,1,000\nir,to go; to leave",
    "banco\tbank, bench;mil\t1,000;ir\tto go; to leave;",
    "banco,bank, bench;mil,1,000;ir,to go; to leave",
  ])("reads %j", (text) => {
    expect(pairsIn(text)).toEqual(["banco ⇒ bank, bench", "mil ⇒ 1,000", "ir ⇒ to go; to leave"]);
  });

  it("keeps quotation marks that are text", () => {
    expect(pairsIn('hola\t"hi" or "hello"\nclavo\ta 2" nail\nsol\tsun')).toEqual([
      'hola ⇒ "hi" or "hello"',
      'clavo ⇒ a 2" nail',
      "sol ⇒ sun",
    ]);
  });
});

describe("titles and headers", () => {
  it("skips a title, a header and rows of bare separators, and says which", () => {
    const text = "Unit 3\n\nTerm;Meaning\nbanco;bank, bench\n;\nsol;sun";
    expect(pairsIn(text)).toEqual(["banco ⇒ bank, bench", "sol ⇒ sun"]);
    expect(readList(text).reasons).toEqual([
      [1, "heading"],
      [3, "heading"],
    ]);
  });

  it.each([
    "At the beach\n\nsol - sun\nmar - sea",
    "Unit 3: the beach\n\nsol, sun\nmar, sea",
    "# Beach\nsol - sun\n## More\nmar - sea",
    "Term,Meaning\nsol,sun\nTerm,Meaning\nmar,sea",
    "No.,MEANING (English),Palabra,Page\n1,sun,sol,12\n2,sea,mar,14",
    "English\tSpanish\nsun\tsol\nsea\tmar",
    "단어,뜻\nsol,sun\nmar,sea",
    "1,sol,sun\n2,mar,sea",
    "A1,sol,sun\nA2,mar,sea",
    "Spanish vocabulary\nsol - sun\nmar - sea",
    "Sky:\nsol - sun\nCoast:\nmar - sea",
    "Word;Übersetzung\nsol;sun\nmar;sea",
  ])("finds the words of %j", (text) => {
    expect(pairsIn(text)).toEqual(["sol ⇒ sun", "mar ⇒ sea"]);
  });

  it.each([
    "palabra,word\nsol,sun",
    "español,Spanish\nsol,sun",
    "sol,sun\nterm,definition",
    "question\nanswer",
    "word1,meaning1\nword2,meaning2",
    "Word 1\nWord 2",
    "Madrid\nsol - sun",
    "estar\n\nser\tto be",
  ])("takes no word of %j for a heading", (text) => {
    expect(pairsIn(text)).toHaveLength(2);
  });

  it("starts at the row that the learner chooses", () => {
    expect(pairsIn("term,definition\nsol,sun", { headingRows: 0 })).toHaveLength(2);
    expect(pairsIn("Mot,Sens\nsol,sun", { headingRows: 1 })).toEqual(["sol ⇒ sun"]);
  });

  it("takes a lone Note column for a remark", () => {
    expect(readList("Word,Note\nsol,from page 3").words).toEqual([
      { term: "sol", memo: "from page 3" },
    ]);
  });
});

describe("columns without a header", () => {
  const school = { term: "学校", reading: "がっこう", meaning: "school" };

  it.each([
    ["学校,がっこう,school", school],
    ["学校,school,がっこう", school],
    ["がっこう,学校,school", school],
    ["Kanji,Kana,English\n,パン,bread", { term: "パン", meaning: "bread" }],
    ["学校 - がっこう - school\n猫 - ねこ - cat", school],
    ["学校 がっこう school\n猫 ねこ a cat", school],
    ["学校（がっこう）\tschool", school],
    ["银行,yínháng,bank\n你好,nǐ hǎo,hi", { term: "银行", reading: "yínháng", meaning: "bank" }],
    ["sun [sʌn] n. 太阳", { term: "sun", reading: "[sʌn]", meaning: "n. 太阳" }],
    ["你好 nǐ hǎo hello", { term: "你好", meaning: "nǐ hǎo hello" }],
    ["apple,りんご", { term: "apple", meaning: "りんご" }],
    ["元気[な],healthy", { term: "元気[な]", meaning: "healthy" }],
    ["勉強(する),to study", { term: "勉強(する)", meaning: "to study" }],
    [
      "sun\t/sʌn/\tn.\tsol\tThe sun is up.",
      {
        term: "sun",
        reading: "/sʌn/",
        partOfSpeech: "n.",
        meaning: "sol",
        examples: ["The sun is up."],
      },
    ],
  ])("tells the fields of %j apart", (text, word) => {
    expect(readList(text).words[0]).toEqual(word);
  });

  it("takes the terms from the column in the note's script", () => {
    expect(pairsIn("school,学校", { lang: "ja" })).toEqual(["学校 ⇒ school"]);
    expect(pairsIn("학교,school", { lang: "en" })).toEqual(["school ⇒ 학교"]);
  });

  it("swaps two columns when one is given the other's role", () => {
    const { columns } = readList("sun,sol");
    expect(withRole(columns, 1, "term").map(({ role }) => role)).toEqual(["meaning", "term"]);
  });

  it.each([
    ["niño\nsol", "en", "es"],
    ["through\nrun", "es", "en"],
    ["sol\nmar", "es", "es"],
    ["学校,がっこう", "zh", "ja"],
    ["学校\n银行", "en", "zh"],
    ["学校\n銀行", "ja", "ja"],
    ["Spanish,English\nsol,sun", "ja", "es"],
  ] as const)("takes %j, for a learner of %s, to be in %s", (text, usual, language) => {
    expect(guessLanguage(readList(text).columns, usual)).toBe(language);
  });
});

describe("Anki text", () => {
  it("gives plain terms, readings and meanings", () => {
    const text = [
      "#separator:tab",
      "#html:true",
      "#guid column:1",
      "f<3&x\t学校[がっこう][sound:x.mp3]\tschool<br>college &amp; academy",
      '"#q]9"\t<b>お 茶[ちゃ]</b>\t"<div class=""back"">tea&nbsp;time</div><div>a &lt; b</div>"',
      "k2\t<ruby>食<rp>(</rp><rt>た</rt><rp>)</rp></ruby>べ物[もの]\t<img src=x.png>{{c1::food::hint}}",
    ].join("\n");
    expect(readList(text).words).toEqual([
      { term: "学校", reading: "がっこう", meaning: "school\ncollege & academy" },
      { term: "お茶", reading: "おちゃ", meaning: "tea time\na < b" },
      { term: "食べ物", reading: "たべもの", meaning: "food" },
    ]);
    expect(readList(text).entries.map(({ line }) => line)).toEqual([4, 5, 6]);
  });

  it("turns decks into folders and notes, and Anki's star into a highlight", () => {
    const text =
      "#separator:Semicolon\n#html:false\n#notetype column:1\n#deck column:2\n#tags column:5\n" +
      "Basic;Spanish::A1::Sky;sol;<sun>;nature marked\nBasic;Default;mar;sea;unmarked";
    expect(readList(text).entries).toMatchObject([
      { folder: "Spanish", note: "A1 · Sky", word: { meaning: "<sun>", highlighted: true } },
      { folder: null, note: "Default", word: { term: "mar", highlighted: false } },
    ]);
  });

  it("reads an export that has no headers", () => {
    expect(readList("学校\tschool<br>college\t学校[がっこう]").words).toEqual([
      { term: "学校", reading: "がっこう", meaning: "school\ncollege" },
    ]);
  });

  it("leaves #tag and <b> alone in a list that is not Anki's", () => {
    expect(pairsIn("#tag,label\n<b>,bold & more")).toEqual(["#tag ⇒ label", "<b> ⇒ bold & more"]);
  });
});

describe("rows that cannot be used", () => {
  it("names each with its line and reason, and reads the rows around it", () => {
    const { words, reasons } = readList(
      [
        "Term,Meaning,Example",
        'sol,"sun\nstar",',
        ",sea,",
        'luna,"moon,',
        "banco,bank,bench,Voy al banco.",
        "ni\ufffdo,boy,",
        "#NAME?,suffix,",
        'mar,"sea, ocean",',
      ].join("\n")
    );
    expect(words.map(({ term }) => term)).toEqual(["sol", "mar"]);
    expect(reasons.slice(1)).toEqual([
      [4, "noTerm"],
      [5, "unclosedQuote"],
      [6, "extraCells"],
      [7, "garbled"],
      [8, "spreadsheetError"],
    ]);
  });

  it("cuts no text, and counts characters rather than code units", () => {
    const rows = [`${"𠮟".repeat(64)}\tfits`, `${"a".repeat(65)}\tx`, `sol\t${"m".repeat(301)}`];
    const { words, skipped } = readList(rows.join("\n"));
    expect(words).toEqual([{ term: "𠮟".repeat(64), meaning: "fits" }]);
    expect(skipped).toMatchObject([
      { line: 2, reason: { code: "tooLong", field: "term", limit: 64 } },
      { line: 3, reason: { code: "tooLong", field: "meaning", limit: 300 } },
    ]);
  });
});

it.each(["사과", "яблоко", "تفاحة"])(
  "does not take a first column of %s for the terms",
  (meaning) => {
    expect(readList(`${meaning}\tapple`).words).toEqual([{ term: "apple", meaning }]);
  }
);

describe("limits", () => {
  const refusal = (code: string) => expect.objectContaining({ code });

  it("reads a full notebook's rows, and not one more", () => {
    const full = `Term,Meaning\n${"sol,sun\n".repeat(LIST_LIMITS.rows)}`;
    expect(readList(full).entries).toHaveLength(LIST_LIMITS.rows);
    expect(() => readList(`${full}mar,sea`)).toThrow(refusal("tooManyRows"));
  });

  it("refuses a list that is empty or absurdly wide", () => {
    expect(() => readList(" \n\n")).toThrow(refusal("empty"));
    expect(() => readList(`${"a\t".repeat(200)}\nb\tc`)).toThrow(refusal("tooManyColumns"));
  });
});
