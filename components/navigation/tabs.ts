import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TABS = [
  { route: "index", label: "tabs.library", symbol: "books.vertical", material: "menu_book" },
  { route: "test", label: "tabs.test", symbol: "rectangle.on.rectangle", material: "style" },
  { route: "settings", label: "tabs.settings", symbol: "gearshape", material: "settings" },
] as const;

const PILL_CLEARANCE = 72;

/** How much of a tab's foot the tab bar covers. Android lays the screen out above its bar. */
export function useTabBarHeight(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.select({ web: bottom + PILL_CLEARANCE, ios: bottom, default: 0 });
}
