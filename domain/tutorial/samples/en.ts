import type { Sample } from "../sample";

// prettier-ignore
export const en: Sample = {
  chapter: "Chapter One",
  title: "The Orchard",
  opening: "At dusk, the faint scent of rain lingers in the orchard.",
  rest: "The pickers have gone home, and their ladders lean against the wall. Only a girl with a basket still walks between the rows, gathering what the others have left behind. She is in no hurry. The best apples, her grandmother used to say, are the ones that nobody else has noticed, and they will keep all winter.",
  entries: {
    at: ["/æt/", "preposition", "marks a time or place", "a, en", "在（某时、某处）", "〜に、〜で", "~에, ~에서"],
    dusk: ["/dʌsk/", "noun", "the last light of the day", "anochecer", "黄昏", "夕暮れ", "황혼, 해 질 녘"],
    the: ["/ðə/", "determiner", "points to a known thing", "el, la", "这，那（定冠词）", "その（定冠詞）", "그 (정관사)"],
    faint: ["/feɪnt/", "adjective", "barely noticeable", "tenue, leve", "微弱的，淡淡的", "かすかな", "희미한"],
    scent: ["/sɛnt/", "noun", "a pleasant smell", "aroma", "气味，香味", "香り", "향기"],
    of: ["/əv/", "preposition", "belonging to", "de", "……的", "〜の", "~의"],
    rain: ["/reɪn/", "noun", "water falling from clouds", "lluvia", "雨", "雨", "비"],
    lingers: ["/ˈlɪŋɡərz/", "verb", "is slow to leave", "perdura, persiste", "久久不散", "なかなか消えない", "오래 남다, 감돌다"],
    in: ["/ɪn/", "preposition", "inside, within", "en, dentro de", "在……里", "〜の中に", "~ 안에"],
    orchard: ["/ˈɔrtʃərd/", "noun", "a field of fruit trees", "huerto de frutales", "果园", "果樹園", "과수원"],
  },
};
