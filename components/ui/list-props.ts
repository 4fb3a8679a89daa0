import { Platform } from "react-native";

/**
 * Lets a row receive the first tap while the keyboard is open. LegendList's web build would forward
 * the prop to the DOM, where React reports it as an error.
 */
export const KEYBOARD_TAP_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: "handled" } as const,
});
