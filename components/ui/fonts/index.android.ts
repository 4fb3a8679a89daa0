import { NotoSerifJP_500Medium } from "@expo-google-fonts/noto-serif-jp/500Medium";
import { NotoSerifSC_500Medium } from "@expo-google-fonts/noto-serif-sc/500Medium";
import type { TextStyle } from "react-native";

import type { FontFace } from "@/constants/type";

import { CHARIS, CHARIS_FILES } from "./charis";

// Android picks character shapes by the phone's language, and its CJK fonts cannot be asked for by
// name. Only a bundled font gives 骨 its Japanese shape on an English phone.
export const FONT_FILES = { ...CHARIS_FILES, NotoSerifJP_500Medium, NotoSerifSC_500Medium };

const BUNDLED_FONTS: Partial<Record<string, keyof typeof FONT_FILES>> = {
  ja: "NotoSerifJP_500Medium",
  zh: "NotoSerifSC_500Medium",
};

export function fontFor(face: FontFace, language: string | undefined): TextStyle {
  return { fontFamily: BUNDLED_FONTS[language ?? ""] ?? CHARIS[face] };
}
