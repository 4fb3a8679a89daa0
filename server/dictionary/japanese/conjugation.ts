/** The stems of a verb class. Every ending attaches to one of them. */
const STEMS = [
  "plain",
  "negative",
  "polite",
  "te",
  "past",
  "conditional",
  "volitional",
  "command",
  "passive",
  "causative",
  "potential",
] as const;
type Stem = (typeof STEMS)[number];

/** From the a, i, u, e and o syllables of the verb's last consonant, and its て form. */
function fiveStep([aRow, iRow, uRow, eRow, oRow]: string, teForm: string): string {
  const past = teForm.replace("て", "た").replace("で", "だ");
  return `${uRow},${aRow},${iRow},${teForm},${past},${eRow},${oRow}う,${eRow},${aRow}れ,${aRow}せ,${eRow}`;
}

const SURU = "する,し,し,して,した,すれ,しよう,しろ,され,させ,し得";

// EDICT's name for each class, and its endings in the order of STEMS.
const VERB_CLASSES: [conjugation: string, endings: string][] = [
  ["v1", "る,,,て,た,れ,よう,ろ,られ,させ,れ"],
  ["v5u", fiveStep("わいうえお", "って")],
  ["v5u-s", fiveStep("わいうえお", "うて")],
  ["v5k", fiveStep("かきくけこ", "いて")],
  ["v5k-s", fiveStep("かきくけこ", "って")],
  ["v5g", fiveStep("がぎぐげご", "いで")],
  ["v5s", fiveStep("さしすせそ", "して")],
  ["v5t", fiveStep("たちつてと", "って")],
  ["v5n", fiveStep("なにぬねの", "んで")],
  ["v5b", fiveStep("ばびぶべぼ", "んで")],
  ["v5m", fiveStep("まみむめも", "んで")],
  ["v5r", fiveStep("らりるれろ", "って")],
  ["v5aru", fiveStep("らいるれろ", "って")],
  ["vs-i", SURU],
  ["vk", "くる,こ,き,きて,きた,くれ,こよう,こい,こられ,こさせ,これ"],
  ["vk", "来る,来,来,来て,来た,来れ,来よう,来い,来られ,来させ,来れ"],
];

/** The class of a form that takes no further ending. */
const FINAL = "final";

// What follows each stem, and how the result conjugates in its turn.
const VERB_ENDINGS: [Stem, endings: string, conjugation: string][] = [
  ["negative", "ない", "adj-i"],
  ["negative", "ず,ずに,ぬ,ないで,なきゃ", FINAL],
  ["polite", "ます,ました,まして,ません,ませんでした,ましょう,ながら,なさい,そう,つつ", FINAL],
  ["polite", "たい,やすい,にくい", "adj-i"],
  ["polite", "すぎる", "v1"],
  ["polite", "", "stem"],
  ["te", ",も,は,から,ください", FINAL],
  ["te", "いる,る,みる,くれる,あげる", "v1"],
  ["te", "しまう,もらう", "v5u"],
  ["te", "ある,おる", "v5r"],
  ["te", "おく", "v5k"],
  ["te", "いく", "v5k-s"],
  ["te", "くる", "vk"],
  ["past", ",ら,り", FINAL],
  ["conditional", "ば", FINAL],
  ["volitional", "", FINAL],
  ["command", "", "stem"],
  ["passive", "る", "v1"],
  ["causative", "る", "v1"],
  ["potential", "る", "v1"],
];

export interface Step {
  /** The class and the ending of the word that the step starts from. */
  base: { conjugation: string; ending: string };
  form: { conjugation: string; ending: string };
}

function steps(base: Step["base"], stem: string, endings: string, conjugation: string): Step[] {
  return endings
    .split(",")
    .map((ending) => ({ base, form: { conjugation, ending: stem + ending } }));
}

const I_ADJECTIVE = { conjugation: "adj-i", ending: "い" };
const NA_ADJECTIVE = { conjugation: "adj-na", ending: "" };
const SURU_NOUN = { conjugation: "vs", ending: "" };

export const STEPS: Step[] = [
  ...VERB_CLASSES.flatMap(([conjugation, list]) => {
    const stems = list.split(",");
    const base = { conjugation, ending: stems[0] ?? "" };
    return VERB_ENDINGS.flatMap(([stem, endings, result]) =>
      steps(base, stems[STEMS.indexOf(stem)] ?? "", endings, result)
    );
  }),
  ...steps(I_ADJECTIVE, "", "く,くて,くても,ければ,さ,そう,いです,くありません", FINAL),
  ...steps(I_ADJECTIVE, "かった", ",ら,り,です", FINAL),
  ...steps(I_ADJECTIVE, "", "くない", "adj-i"),
  ...steps(I_ADJECTIVE, "", "くなる", "v5r"),
  ...steps(I_ADJECTIVE, "", "すぎる", "v1"),
  ...steps(NA_ADJECTIVE, "", "な,に,だ,で,さ,だった,です,でした,そう", FINAL),
  ...steps(NA_ADJECTIVE, "", "ではない,じゃない", "adj-i"),
  ...steps(SURU_NOUN, "", "する", "vs-i"),
  ...steps(SURU_NOUN, "", "できる", "v1"),
];
