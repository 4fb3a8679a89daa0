import { Platform } from "react-native";

import type { Credit } from "@/domain/credits";

const licence = "SIL Open Font License 1.1";

const CHARIS: Credit = {
  name: "Charis SIL",
  authors: "SIL International",
  licence,
  link: "https://software.sil.org/charis/",
};

const NOTO: Credit = {
  name: "Noto Serif JP, Noto Serif SC",
  authors: "Google, Adobe",
  licence,
  link: "https://github.com/notofonts/noto-cjk",
};

/** The fonts that this platform's build carries. */
export const FONT_CREDITS = Platform.OS === "android" ? [CHARIS, NOTO] : [CHARIS];
