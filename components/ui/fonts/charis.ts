import { CharisSIL_400Regular } from "@expo-google-fonts/charis-sil/400Regular";
import { CharisSIL_400Regular_Italic } from "@expo-google-fonts/charis-sil/400Regular_Italic";
import { CharisSIL_700Bold } from "@expo-google-fonts/charis-sil/700Bold";

import type { FontFace } from "@/constants/type";

export const CHARIS_FILES = {
  CharisSIL_400Regular,
  CharisSIL_400Regular_Italic,
  CharisSIL_700Bold,
};

export const CHARIS: Record<FontFace, keyof typeof CHARIS_FILES> = {
  regular: "CharisSIL_400Regular",
  italic: "CharisSIL_400Regular_Italic",
  bold: "CharisSIL_700Bold",
};
