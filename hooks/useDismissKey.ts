import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's back button, or Escape on the web, while `dismiss` is given. */
export function useDismissKey(dismiss: (() => void) | null) {
  const onPress = useEffectEvent(() => {
    dismiss?.();
    return dismiss !== null;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => onPress());
    return () => subscription.remove();
  }, []);
}
