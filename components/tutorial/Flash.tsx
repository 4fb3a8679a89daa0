import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const DURATION = 600;

/** A wash of colour over its parent, which fades as soon as it is drawn. */
export function Flash({ color, strength }: { color: string; strength: number }) {
  const opacity = useSharedValue(useReducedMotion() ? 0 : strength);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, { duration: DURATION }));
  }, [opacity]);

  return <Animated.View style={[styles.wash, { backgroundColor: color }, fade]} />;
}

const styles = StyleSheet.create({
  wash: { position: "absolute", inset: 0, pointerEvents: "none" },
});
