import { useEffect, useRef } from "react";

const DIALOG = "[role=dialog]";

/** Moves focus into each sheet that opens, and back to the control that opened it afterwards. */
export function useModalFocus(sheetId: number | null) {
  const opener = useRef<HTMLElement | null>(null);

  useEffect(() => {
    function remember({ target }: FocusEvent) {
      if (target instanceof HTMLElement && !target.closest(`${DIALOG}, [aria-hidden=true]`)) {
        opener.current = target;
      }
    }
    document.addEventListener("focusin", remember);
    return () => document.removeEventListener("focusin", remember);
  }, []);

  useEffect(() => {
    const dialog = sheetId === null ? null : document.querySelector<HTMLElement>(DIALOG);
    if (dialog && !dialog.contains(document.activeElement)) {
      dialog.focus({ preventScroll: true });
    } else if (document.activeElement === document.body) {
      opener.current?.focus({ preventScroll: true });
    }
  }, [sheetId]);
}
