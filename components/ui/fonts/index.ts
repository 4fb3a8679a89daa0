import type { TextStyle } from "react-native";

import type { FontFace } from "@/constants/type";

import { CHARIS, CHARIS_FILES } from "./charis";

export const FONT_FILES = CHARIS_FILES;

// iOS would pick character shapes by the phone's language, so its own fonts are asked for by name.
const SYSTEM_FONTS: Partial<Record<string, string>> = {
  ja: "Hiragino Mincho ProN",
  zh: "PingFang SC",
};

export function fontFor(face: FontFace, language: string | undefined): TextStyle {
  const fontFamily = language && SYSTEM_FONTS[language];
  return fontFamily
    ? { fontFamily, fontWeight: face === "bold" ? "600" : "400" }
    : { fontFamily: CHARIS[face] };
}
