import type { DictionaryEntry } from "@/domain/dictionary";
import type { MeaningLanguage, StudyLanguage } from "@/domain/languages";

import type { Api } from "./api";

export interface LookUp {
  term: string;
  lang: StudyLanguage;
  nativeLang: MeaningLanguage;
}

export async function lookUp(api: Api, params: LookUp): Promise<DictionaryEntry | null> {
  const { entry } = await api<{ entry: DictionaryEntry | null }>({ url: "/dictionary", params });
  return entry;
}
