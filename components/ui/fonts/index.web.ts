import type { TextStyle } from "react-native";

import type { FontFace } from "@/constants/type";

import { CHARIS, CHARIS_FILES } from "./charis";

export const FONT_FILES = CHARIS_FILES;

/**
 * Browsers choose the fallback serif, and so the character shapes, by the `lang` attribute. The
 * weight is for that fallback: the page turns off font synthesis, so Charis is not thickened twice.
 */
export function fontFor(face: FontFace): TextStyle {
  return { fontFamily: `${CHARIS[face]}, serif`, fontWeight: face === "bold" ? "600" : "400" };
}
