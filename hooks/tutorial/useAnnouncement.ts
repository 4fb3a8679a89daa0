import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say a text when it changes. On the web `role="status"` does that. */
export function useAnnouncement(text: string) {
  const spoken = useRef(text);
  useEffect(() => {
    if (text !== spoken.current) {
      spoken.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
