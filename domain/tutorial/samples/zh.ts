import type { Sample } from "../sample";

// prettier-ignore
export const zh: Sample = {
  chapter: "第一章",
  title: "果园",
  opening: "黄昏 的 微风， 轻轻 地 吹落 了 金色 的 树叶。",
  rest: "摘果子的人都回家了，梯子还靠在墙边。只有一个提着篮子的女孩仍在树下慢慢地走，捡起别人留下的果子。她一点儿也不着急。奶奶常说，最好的苹果是谁也没注意到的那几个，放上一整个冬天也不会坏。天色渐渐暗了，远处的村子亮起了第一盏灯。她数了数篮子里的苹果，又朝果园深处走去。",
  entries: {
    黄昏: ["huánghūn", "noun", "dusk", "atardecer", "日落到天黑的时候", "夕暮れ", "황혼, 해 질 녘"],
    的: ["de", "particle", "of; links a description", "de; une un modificador", "用在定语后面", "〜の", "~의"],
    微风: ["wēifēng", "noun", "breeze", "brisa", "很小的风", "そよ風", "산들바람"],
    轻轻: ["qīngqīng", "adverb", "gently, softly", "suavemente", "用力很小", "そっと", "살며시, 가볍게"],
    地: ["de", "particle", "-ly; makes an adverb", "-mente; forma adverbios", "用在状语后面", "〜に（副詞を作る）", "~하게"],
    吹落: ["chuīluò", "verb", "to blow down", "hacer caer soplando", "风使东西掉下来", "吹き落とす", "불어 떨어뜨리다"],
    了: ["le", "particle", "marks a finished action", "indica acción terminada", "表示动作完成", "〜した（完了）", "~했다 (완료)"],
    金色: ["jīnsè", "noun", "gold, golden", "dorado", "像金子一样的颜色", "黄金色", "금빛"],
    树叶: ["shùyè", "noun", "leaves of a tree", "hojas de árbol", "树上长的叶子", "木の葉", "나뭇잎"],
  },
};
