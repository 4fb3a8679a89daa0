import { Jieba } from "@node-rs/jieba";
import { dict } from "@node-rs/jieba/dict";
import { Converter } from "opencc-js/t2cn";

import { cutterOf } from "./cutter";
import { once } from "./once";

export interface Segment {
  /** As written. The segments of a text, joined, give that text. */
  text: string;
  /** jieba's word class: n noun, v verb, u… particle, m numeral, x not a word, and so on. */
  tag: string;
}

const loadJieba = once(() => Jieba.withDict(dict));

/** Traditional characters to simplified ones, one for one. */
export const simplify = Converter({ from: "tw", to: "cn" });

/** For code in the Chinese thread. Everything else calls `segmentChinese`. */
export function segment(text: string): Segment[] {
  // jieba knows simplified words only.
  const asWritten = cutterOf(text);
  return loadJieba()
    .tag(simplify(text), true)
    .map(({ word, tag }) => ({ text: asWritten(word), tag }));
}
