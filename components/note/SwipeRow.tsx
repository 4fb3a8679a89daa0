import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { FADE_DURATION, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { tap } from "@/services/device/haptics";

import { Icon } from "../ui/Icon";

const SLOP = 12;
/** Letting go past this distance acts, and a haptic tap marks the crossing. */
const THRESHOLD = 88;

interface SwipeRowProps {
  enabled: boolean;
  onHighlight: () => unknown;
  onDelete: () => unknown;
  /** A mouse's swipe ends in a click, which the row must ignore while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Swipe right to highlight, left to delete. */
export function SwipeRow({ enabled, onHighlight, onDelete, children }: SwipeRowProps) {
  const theme = useTheme();
  const offset = useSharedValue(0);
  const [side, setSide] = useState<"star" | "trash" | null>(null);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function release(distance: number) {
    setTimeout(() => setSide(null), FADE_DURATION);
    if (Math.abs(distance) > THRESHOLD) {
      (distance > 0 ? onHighlight : onDelete)();
    }
  }

  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      if (Math.sign(translationX) !== Math.sign(offset.get())) {
        scheduleOnRN(setSide, translationX > 0 ? "star" : "trash");
      }
      if (Math.abs(translationX) > THRESHOLD && Math.abs(offset.get()) <= THRESHOLD) {
        scheduleOnRN(tap);
      }
      offset.set(translationX);
    })
    .onEnd(({ translationX }, wasReleased) => {
      offset.set(withTiming(0, { duration: FADE_DURATION }));
      scheduleOnRN(release, wasReleased ? translationX : 0);
    });

  return (
    <View>
      {side && (
        <View
          style={[
            styles.beneath,
            side === "trash" && styles.atEnd,
            { backgroundColor: side === "star" ? theme.marker : theme.danger },
          ]}
        >
          <Icon name={side} tone={side === "star" ? "star" : "onAccent"} filled={side === "star"} />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: theme.card }, slide]}>
          {children(side !== null)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  beneath: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: SPACE.wide,
  },
  atEnd: { alignItems: "flex-end" },
});
