import { useSyncExternalStore, type ReactNode } from "react";

import { hideToast } from "@/services/device/toast";

interface OpenSheet {
  id: number;
  content: ReactNode;
  close: () => void;
}

let current: OpenSheet | null = null;
let lastId = 0;
const listeners = new Set<() => void>();

function show(sheet: OpenSheet | null) {
  current = sheet;
  listeners.forEach((listener) => listener());
}

/**
 * Shows a `Sheet` in place of any other, and resolves with its answer, or with undefined when it is
 * dismissed. A flow of several questions then reads as one plain function.
 */
export function openSheet<Answer = void>(
  render: (close: (answer?: Answer) => void) => ReactNode
): Promise<Answer | undefined> {
  closeSheet();
  // An earlier toast would lie over the sheet's controls.
  hideToast();
  return new Promise((resolve) => {
    const id = ++lastId;
    function close(answer?: Answer) {
      if (current?.id === id) {
        show(null);
      }
      resolve(answer);
    }
    show({ id, content: render(close), close });
  });
}

export function closeSheet() {
  current?.close();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useOpenSheet(): OpenSheet | null {
  return useSyncExternalStore(subscribe, () => current);
}
