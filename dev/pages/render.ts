// Draws each sample page from the text beside it: npx tsx dev/pages/render.ts
// It needs the DejaVu and Noto CJK fonts.
import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { STUDY_LANGUAGES, type StudyLanguage } from "@/domain/languages";

const FONTS: Record<StudyLanguage, string> = {
  en: "DejaVu Serif 52",
  es: "DejaVu Serif 52",
  zh: "Noto Serif CJK SC 68",
  ja: "Noto Serif CJK JP 60",
};

async function render(lang: StudyLanguage) {
  const text = (await readFile(path.join(__dirname, `${lang}.txt`), "utf8")).trim();
  const print = { text: { text, font: FONTS[lang], width: 960, spacing: 32, rgba: true } };
  await sharp({ create: { width: 1280, height: 960, channels: 3, background: "#f6f1e4" } })
    .composite([{ input: print }])
    .jpeg({ quality: 85 })
    .toFile(path.join(__dirname, `${lang}.jpg`));
}

void Promise.all(STUDY_LANGUAGES.map(render));
