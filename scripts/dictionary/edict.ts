import { readFileSync } from "node:fs";

export interface EdictSense {
  /** Parts of speech, fields and usage notes, in EDICT's abbreviations. */
  tags: string[];
  glosses: string[];
}

export interface EdictEntry {
  headword: string;
  /** Empty when the headword is in kana. */
  reading: string;
  /** Has EDICT's (P) mark. */
  isCommon: boolean;
  senses: EdictSense[];
}

// Tags look just like the "(hard)" of "(hard) candy", so they have to be known by name.
const GRAMMAR_TAG =
  /^(n|pn|adv|exp|int|prt|conj|cop|ctr|num|pref|suf|aux|unc|(n|adj|adv|aux)-[a-z]+|v[1245][a-z-]*|v[iknrstz](-[a-z])?|\d+)$/;
const NOTE_TAGS = new Set(
  `ateji gikun iK ik io oK ok rK rk sK sk uk abbr arch chn col dated derog euph fam fem form hist
  hon hum id joc m-sl male net-sl obs on-mim poet pol proverb quote rare sens sl vulg yoji X
  char company creat dei doc ev fict given group leg myth obj org organization oth person place
  product relig serv ship station surname unclass work agric anat archeol archit art astron audvid
  aviat baseb biochem biol bot boxing Buddh bus cards chem chmyth Christn civeng cloth comp cryst
  dent ecol econ elec electr embryo engr ent figskt film finc fish food gardn genet geogr geol geom
  go golf gramm grmyth hanaf horse internet jpmyth kabuki law ling logic MA mahj manga math mech med
  met mil min mining motor music noh ornith paleo pathol pharm phil photo physics physiol politics
  print prowres psy psyanal psych rail rommyth Shinto shogi ski sports stat stockm sumo surg telec
  tradem tv vet vidg zool`.split(/\s+/)
);

const isTag = (tag: string) => GRAMMAR_TAG.test(tag) || NOTE_TAGS.has(tag) || tag.endsWith(":");

function splitTags(cell: string): { tags: string[]; gloss: string } {
  const [whole = "", list] = /^\((\S+)\) /.exec(cell) ?? [];
  const tags = list?.split(",");
  if (!tags?.every(isTag)) {
    return { tags: [], gloss: cell };
  }
  const rest = splitTags(cell.slice(whole.length));
  return { ...rest, tags: [...tags, ...rest.tags] };
}

function parseSenses(cells: string[]): EdictSense[] {
  const senses: EdictSense[] = [];
  for (const cell of cells) {
    const { tags, gloss } = splitTags(cell);
    if (tags.some((tag) => GRAMMAR_TAG.test(tag))) {
      senses.push({ tags, glosses: [gloss] });
    } else if (cell !== "(P)") {
      senses.at(-1)?.glosses.push(cell);
    }
  }
  return senses;
}

export function readEdict(file: string): EdictEntry[] {
  const lines = readFileSync(file, "utf8").matchAll(/^(\S+) (?:\[(\S+)\] )?\/(.+)\/$/gm);
  return Array.from(lines, ([, headword = "", reading = "", body = ""]) => ({
    headword: headword.normalize("NFKC"),
    reading: reading.normalize("NFKC"),
    isCommon: body.endsWith("(P)"),
    senses: parseSenses(body.split("/")),
  })).filter(({ senses }) => senses.length > 0);
}
