import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { FADE_DURATION } from "@/constants/layout";

/** Fades its content in, rising by `rise` points. Under reduced motion it is simply there. */
export function Appear({ rise = 0, style, ...props }: ViewProps & { rise?: number }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: FADE_DURATION }));
  }, [progress]);

  return <Animated.View {...props} style={[style, motion]} />;
}
