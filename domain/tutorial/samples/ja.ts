import type { Sample } from "../sample";

// prettier-ignore
export const ja: Sample = {
  chapter: "第一章",
  title: "りんごの庭",
  opening: "夕暮れ の 庭 で 涼しい 風 が 木の葉 を 揺らす。",
  rest: "収穫を終えた人たちは家に帰り、はしごだけが壁に立てかけてある。かごを持った少女がひとり、木々の間を歩きながら、残された実を拾っている。急ぐことはない。いちばんおいしいりんごは誰も気づかなかったものだと、祖母はよく言っていた。遠くの村に、最初の明かりがともった。",
  entries: {
    夕暮れ: ["ゆうぐれ", "noun", "dusk", "atardecer", "黄昏", "日が沈むころ", "해 질 녘"],
    の: ["の", "particle", "of", "de", "……的", "所属や性質を表す", "~의"],
    庭: ["にわ", "noun", "garden", "jardín", "院子", "家の敷地の空いた所", "정원, 마당"],
    で: ["で", "particle", "in, at", "en", "在（某处）", "動作の場所を表す", "~에서"],
    涼しい: ["すずしい", "adjective", "pleasantly cool", "fresco", "凉爽的", "ほどよく冷たく快い", "시원하다"],
    風: ["かぜ", "noun", "wind", "viento", "风", "空気の流れ", "바람"],
    が: ["が", "particle", "marks the subject", "marca el sujeto", "提示主语", "主語を表す", "~이, ~가"],
    木の葉: ["このは", "noun", "leaves of a tree", "hojas de árbol", "树叶", "樹木の葉っぱ", "나뭇잎"],
    を: ["を", "particle", "marks the object", "marca el objeto directo", "提示宾语", "動作の対象を表す", "~을, ~를"],
    揺らす: ["ゆらす", "verb", "to sway, to shake", "mecer, agitar", "摇动", "ゆらゆらと動かす", "흔들다"],
  },
};
