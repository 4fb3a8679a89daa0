import { createContext, use } from "react";

import { COLORS } from "@/constants/colors";

export const ThemeContext = createContext(COLORS.light);

/** The colours for the system's light or dark mode. */
export function useTheme() {
  return use(ThemeContext);
}
