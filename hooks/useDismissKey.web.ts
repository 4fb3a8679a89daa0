import { useEffect, useEffectEvent } from "react";

/** As with Android's back button, only the latest to ask hears the key. */
const handlers: (() => boolean)[] = [];

// Capturing, because text fields keep their key events from bubbling.
document.addEventListener(
  "keydown",
  (event) => event.key === "Escape" && !event.isComposing && handlers.some((handle) => handle()),
  { capture: true }
);

export function useDismissKey(dismiss: (() => void) | null) {
  const onPress = useEffectEvent(() => {
    dismiss?.();
    return dismiss !== null;
  });

  useEffect(() => {
    const handler = () => onPress();
    handlers.unshift(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, []);
}
