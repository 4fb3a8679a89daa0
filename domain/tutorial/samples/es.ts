import type { Sample } from "../sample";

// prettier-ignore
export const es: Sample = {
  chapter: "Capítulo uno",
  title: "El huerto",
  opening: "Al atardecer, una brisa suave mece las hojas del huerto.",
  rest: "Los jornaleros ya se han ido y sus escaleras descansan contra el muro. Solo una niña con una cesta camina todavía entre los árboles y recoge lo que otros dejaron atrás. No tiene prisa. Las mejores manzanas, decía su abuela, son las que nadie más ha visto, y se conservan todo el invierno.",
  entries: {
    al: ["/al/", "preposition", "at the, to the", "unión de «a» y «el»", "在……时；向", "〜に、〜へ", "~에, ~으로"],
    atardecer: ["/ataɾdeˈθeɾ/", "masculine noun", "dusk, sunset", "final de la tarde", "黄昏", "夕暮れ", "해 질 녘"],
    una: ["/ˈuna/", "determiner", "a, an", "artículo indeterminado", "一个（不定冠词）", "ひとつの（不定冠詞）", "하나의 (부정관사)"],
    brisa: ["/ˈbɾisa/", "feminine noun", "breeze", "viento ligero", "微风", "そよ風", "산들바람"],
    suave: ["/ˈswabe/", "adjective", "gentle, soft", "delicado, sin brusquedad", "轻柔的", "穏やかな、柔らかい", "부드러운"],
    mece: ["/ˈmeθe/", "verb", "rocks, sways", "mueve de un lado a otro", "轻轻摇动", "揺らす", "살살 흔들다"],
    las: ["/las/", "determiner", "the", "artículo determinado", "这些（定冠词）", "その（定冠詞）", "그 (정관사)"],
    hojas: ["/ˈoxas/", "feminine noun", "leaves", "partes verdes de la planta", "叶子", "葉", "나뭇잎"],
    del: ["/del/", "preposition", "of the, from the", "unión de «de» y «el»", "……的", "〜の", "~의"],
    huerto: ["/ˈweɾto/", "masculine noun", "orchard, kitchen garden", "terreno con frutales", "果园，菜园", "果樹園、菜園", "과수원, 텃밭"],
  },
};
