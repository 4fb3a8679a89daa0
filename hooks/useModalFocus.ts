import { useLayoutEffect } from "react";
import { Keyboard } from "react-native";

/** Puts away the keyboard of the screen beneath when a sheet opens over it. */
export function useModalFocus(sheetId: number | null) {
  useLayoutEffect(() => {
    if (sheetId !== null) {
      Keyboard.dismiss();
    }
  }, [sheetId]);
}
