import en from "./en";
import es from "./es";
import ja from "./ja";
import ko from "./ko";
import zh from "./zh";

export const RESOURCES = {
  en: { translation: en },
  es: { translation: es },
  zh: { translation: zh },
  ja: { translation: ja },
  ko: { translation: ko },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)["en"];
  }
}
