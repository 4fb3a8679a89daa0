import { toHiragana } from "@/domain/search";
import { withoutAsides } from "@/server/dictionary/glosses";
import { distinctBy, groupBy, preferring, rankBy } from "@/server/dictionary/lists";
import { analyse } from "@/server/language/japanese-analyser";

import type { EdictEntry } from "./edict";
import { subtitleFrequency } from "./frequencies";
import { conjugationsOf, learnerSenses, partOfSpeechOf } from "./japanese-senses";
import type { Rows } from "./rows";

/** Longer uncommon words are rarely spelled out in kana, and would double the table. */
const LONGEST_UNCOMMON_SPELLING = 6;

const hasTag = ({ senses }: EdictEntry, pattern: RegExp) =>
  senses[0]?.tags.some((tag) => pattern.test(tag)) ?? false;

/** EDICT has no frequencies beyond its mark. Many senses and a frequent English gloss stand in. */
function commonnessOf(entry: EdictEntry, mark = entry.isCommon ? 40 : 0): number {
  const [sense] = entry.senses;
  const gloss = withoutAsides(sense?.glosses[0] ?? "", () => true).replace(/^to /, "");
  const label = sense && partOfSpeechOf(sense);
  const isGrammar = label === "particle" || label === "auxiliary verb";
  const use = Math.max(
    isGrammar ? 24 / entry.headword.length : 0,
    5 * Math.log10(1 + subtitleFrequency(gloss))
  );
  return Math.round(
    (mark > 0 ? mark + use + 2 * Math.log2(entry.senses.length) : 0) -
      (entry.reading && (label === "affix" || label === "measure word") ? 25 : 0) -
      (hasTag(entry, /^(arch|obs|rare|dated|hist|sl|fem|male|abbr)$/) ? 10 : 0)
  );
}

const isUsuallyKana = (entry: EdictEntry) => !entry.reading || hasTag(entry, /^uk$/);

async function commonnessInKana(entry: EdictEntry): Promise<number> {
  if (!isUsuallyKana(entry)) {
    return commonnessOf(entry);
  }
  // The mark belongs to the kanji, so する lacks it (為る). The analyser knows the kana spelling.
  const morphemes = entry.reading && !entry.isCommon ? await analyse(entry.reading) : [];
  const isKnownInKana = morphemes.length === 1 && morphemes[0]?.known;
  return (
    8 +
    (isKnownInKana ? commonnessOf(entry, hasTag(entry, /^[rs]K$/) ? 38 : 20) : commonnessOf(entry))
  );
}

async function rankReadings(entries: [EdictEntry, ...EdictEntry[]]) {
  const morphemes = entries.length > 1 ? await analyse(entries[0].headword) : [];
  const usual = morphemes.map(({ reading }) => reading).join("");
  const scored = preferring(entries, (entry) => !hasTag(entry, /^[iors]k$/)).map((entry) => ({
    entry,
    commonness: commonnessOf(entry) + (usual && toHiragana(entry.reading) === usual ? 12 : 0),
  }));
  // A rare reading with the same meaning as a common one is nothing to offer.
  const ranked = rankBy(scored, ({ commonness }) => commonness);
  const distinct = distinctBy(ranked, ({ entry }) => entry.senses[0]?.glosses.join() ?? "");
  return distinctBy(
    ranked.filter(
      (item) => item.entry.isCommon || isUsuallyKana(item.entry) || distinct.includes(item)
    ),
    ({ entry }) => toHiragana(entry.reading) + entry.senses[0]?.glosses.join()
  );
}

export async function japaneseTables(entries: EdictEntry[]) {
  const words: Rows<"ja-en"> = [];
  const spelled: { sound: string; entry: EdictEntry; commonness: number }[] = [];
  for (const [headword, group] of groupBy(entries, (entry) => entry.headword)) {
    for (const { entry, commonness } of await rankReadings(group)) {
      const inKana = await commonnessInKana(entry);
      const row = [
        entry.reading,
        entry.reading ? commonness : inKana,
        conjugationsOf(entry),
      ] as const;
      words.push([headword, [...row, ...learnerSenses(entry)]]);

      const sound = toHiragana(entry.reading || headword);
      const isLikelyInKana =
        entry.isCommon || isUsuallyKana(entry) || sound.length <= LONGEST_UNCOMMON_SPELLING;
      if (entry.reading ? isLikelyInKana : entry.isCommon && sound !== headword) {
        spelled.push({ sound, entry, commonness: inKana });
      }
    }
  }

  const distinct = distinctBy(
    rankBy(spelled, ({ commonness }) => commonness),
    ({ sound, entry }) => `${sound}\t${entry.senses[0]?.glosses.join()}`
  );
  const spellings: Rows<"ja-kana"> = distinct.map(({ sound, entry, commonness }) => [
    sound,
    [entry.headword, commonness],
  ]);
  return { words, spellings };
}
