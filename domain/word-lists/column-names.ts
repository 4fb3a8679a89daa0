import { MEANING_LANGUAGES, OWN_LANGUAGE_NAMES, type MeaningLanguage } from "../languages";

/** What each column may be called, in the five interface languages. An earlier name is a surer one. */
const ROLE_NAMES = {
  term: `term terms word words headword vocabulary vocab vocabularyword newword newwords expression
    kanji hanzi simplified traditional character characters phrase término palabra palabras
    vocabulario 单词 單詞 词语 生词 词汇 汉字 简体 単語 語句 語彙 言葉 用語 漢字 단어 어휘 용어
    front question anverso 正面 表面 앞면`,
  reading: `reading readings pronunciation phonetic phonetics ipa pinyin furigana kana hiragana yomi
    romaji transcription lectura pronunciación 拼音 读音 发音 音标 読み 読み方 よみ よみかた ふりがな
    ひらがな かな 発音 発音記号 발음 읽기 병음`,
  meaning: `meaning meanings definition definitions translation translations gloss significado
    definición traducción 释义 意思 词义 含义 翻译 解释 中文释义 意味 訳 和訳 日本語訳 定義 뜻 의미 번역 정의
    back answer reverso 背面 裏面 뒷면`,
  example: `example examples examplesentence examplesentences sentence sentences usage ejemplo
    ejemplos oración 例句 例文 用例 예문`,
  partOfSpeech: `partofspeech pos wordclass wordtype categoríagramatical 词性 品詞 품사`,
  memo: `memo notes comment comments remark remarks nota notas comentario 备注 メモ 備考 메모 비고`,
  sentence: `context contexto 语境 文脈 문맥`,
  highlighted: `highlighted highlight starred favorite favourite destacada`,
  language: `language lang idioma 语言 言語 언어`,
  note: `notetitle note`,
  noteLanguage: `notelanguage`,
  folder: `folder carpeta 文件夹 フォルダ 폴더`,
  deck: `deck mazo 牌组 デッキ 덱`,
};

export type ColumnRole = keyof typeof ROLE_NAMES | "ignored";
export const COLUMN_ROLES = ["ignored", ...Object.keys(ROLE_NAMES)] as ColumnRole[];

const OTHER_LANGUAGE_NAMES: Record<MeaningLanguage, string> = {
  en: "en inglés 英语 英文 英語 영어",
  es: "es spanish castellano 西班牙语 スペイン語 스페인어",
  zh: "zh chinese mandarin chino 汉语 中国語 중국어",
  ja: "ja japanese japonés 日语 日文 일본어",
  ko: "korean coreano 韩语 韓国語",
  id: "indonesian",
  de: "german",
  fr: "french",
  it: "italian",
  nl: "dutch",
  pl: "polish",
  pt: "portuguese",
  sv: "swedish",
  vi: "vietnamese",
  tr: "turkish",
  ru: "russian",
  uk: "ukrainian",
  ar: "arabic",
  hi: "hindi",
  th: "thai",
};

const LONGEST_LABEL = 60;

/** "Example 2", "MEANING (English)" and "Definicion" are all known names. */
function foldLabel(label: string): string {
  return label
    .slice(0, LONGEST_LABEL)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[(/].*|\P{L}/gu, "");
}

function foldNames(names: string): string[] {
  return names.split(/\s+/).map(foldLabel);
}

const ROLES_BY_NAME = new Map(
  Object.entries(ROLE_NAMES).flatMap(([role, names]) =>
    foldNames(names).map((name, rank) => [name, { role: role as ColumnRole, rank }] as const)
  )
);

const LANGUAGES_BY_NAME = new Map(
  MEANING_LANGUAGES.flatMap((language) =>
    [foldLabel(OWN_LANGUAGE_NAMES[language]), ...foldNames(OTHER_LANGUAGE_NAMES[language])].map(
      (name) => [name, language] as const
    )
  )
);

export function roleNamed(label: string): { role: ColumnRole; rank: number } | undefined {
  return ROLES_BY_NAME.get(foldLabel(label));
}

/** Reads "Spanish", "Español", "es" and "es-MX" alike. */
export function languageNamed(label: string): MeaningLanguage | undefined {
  return LANGUAGES_BY_NAME.get(foldLabel(label.replace(/^(\w\w)[-_]\w+$/, "$1")));
}
