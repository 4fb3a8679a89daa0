import { detectLanguage } from "../detect-language";

test.each([
  ["The road to London.", "en"],
  ["We had a sauté at the café with José.", "en"],
  ["The word 学校 means school.", "en"],
  ["¿Dónde está el niño?", "es"],
  ["PROHIBIDO EL PASO", "es"],
  ["Vive en Washington con su familia.", "es"],
  ["我用 iPhone 学习中文。", "zh"],
  ["奈雪の茶今天开业", "zh"],
  ["清潔できれいな港区を NO LITTER", "ja"],
  ["ｶﾒﾗ", "ja"],
  ["12345", "en"],
])("%s is %s", (text, lang) => {
  expect(detectLanguage(text)).toBe(lang);
});
