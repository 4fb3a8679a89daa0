import path from "node:path";
import { promisify } from "node:util";

import { builder } from "kuromoji";

import { toHiragana } from "@/domain/search";

import { cutterOf } from "./cutter";
import { isKana } from "./kana";
import { once } from "./once";

export interface Morpheme {
  /** As written. The morphemes of a text, joined, give that text. */
  text: string;
  /** 食べる for 食べ. */
  baseForm: string;
  /** Of `text`, in hiragana; null for unknown words that are not written in kana. */
  reading: string | null;
  /** IPADIC's part of speech, then its finer classes: ["名詞", "固有名詞", "地域"]. */
  tags: string[];
  /** Whether the analyser's word list has it. */
  known: boolean;
}

const loadTokenizer = once(() => {
  const dicPath = path.join(path.dirname(require.resolve("kuromoji/package.json")), "dict");
  const tokenizerBuilder = builder({ dicPath });
  return promisify(tokenizerBuilder.build.bind(tokenizerBuilder))();
});

// kuromoji swallows the text after a run of such characters as 𠮷 or emoji.
function withoutSurrogates(text: string): string {
  return text.replace(/[\u{10000}-\u{10ffff}]/gu, (character) =>
    /\p{Script=Han}/u.test(character) ? "㐀" : "〓"
  );
}

/** For code in the Japanese thread. Everything else calls `analyseJapanese`. */
export async function analyse(text: string): Promise<Morpheme[]> {
  const tokenizer = await loadTokenizer();
  const asWritten = cutterOf(text);
  return tokenizer.tokenize(withoutSurrogates(text)).map((token) => {
    const written = asWritten(token.surface_form);
    const reading = isKana(written) ? written : token.reading;
    const tags = [token.pos, token.pos_detail_1, token.pos_detail_2, token.pos_detail_3];
    return {
      text: written,
      baseForm: token.basic_form === "*" ? written : token.basic_form,
      reading: reading ? toHiragana(reading) : null,
      tags: tags.filter((tag) => tag !== "*"),
      known: token.word_type === "KNOWN",
    };
  });
}
