import type { TextStyle } from "react-native";

import type { FontFace } from "@/constants/type";

import { CHARIS, CHARIS_FILES } from "./charis";

export const FONT_FILES = CHARIS_FILES;

/** Browsers choose the fallback serif, and so the character shapes, by the `lang` attribute. */
export function fontFor(face: FontFace): TextStyle {
  return { fontFamily: `${CHARIS[face]}, serif` };
}
