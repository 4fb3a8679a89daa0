import { useEffect, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** Wider than a row's, so that a swipe that starts on a row stays with the row. */
const SLOP = 20;
/** A swipe is judged by where it would be this many seconds after the finger lifts. */
const GLIDE = 0.15;
/** The share of a page past which a swipe turns it. */
const TURNING_POINT = 0.25;
const DRAG_PAST_END = 0.25;
const SPRING = { mass: 1, stiffness: 260, damping: 30, overshootClamping: true };

/** A mouse's swipe ends in a click on whatever it dragged along. */
function ignoreClickAtRelease() {
  if (Platform.OS === "web") {
    const ignore = (event: Event) => event.stopPropagation();
    document.addEventListener("click", ignore, true);
    setTimeout(() => document.removeEventListener("click", ignore, true));
  }
}

interface PagerProps {
  index: number;
  /** Follows the finger between whole pages. */
  position: SharedValue<number>;
  onTurn: (index: number) => void;
  /** One element per page; each gets the full width of the pager. */
  children: ReactNode[];
}

export function Pager({ index, position, onTurn, children }: PagerProps) {
  const pageCount = children.length;
  const lastIndex = pageCount - 1;
  const width = useSharedValue(1);
  const start = useSharedValue(index);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(-100 * position.get()) / pageCount}%` }],
  }));

  useEffect(() => {
    position.set(withSpring(index, SPRING));
  }, [index, position]);

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => start.set(position.get()))
    .onUpdate(({ translationX }) => {
      const dragged = start.get() - translationX / width.get();
      const within = clamp(dragged, 0, lastIndex);
      position.set(within + (dragged - within) * DRAG_PAST_END);
    })
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      const travel = -(translationX + velocityX * GLIDE) / width.get();
      const step = wasReleased && Math.abs(travel) > TURNING_POINT ? Math.sign(travel) : 0;
      const next = clamp(index + step, 0, lastIndex);
      position.set(withSpring(next, SPRING));
      scheduleOnRN(ignoreClickAtRelease);
      scheduleOnRN(onTurn, next);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.window}
      >
        <Animated.View style={[styles.track, { width: `${100 * pageCount}%` }, slide]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const onWeb = (style: object): ViewStyle | undefined => Platform.select({ web: style });

const styles = StyleSheet.create({
  // A browser would scroll "hidden" overflow to a control that takes focus while its page slides in.
  window: { flex: 1, overflow: "hidden", ...onWeb({ overflow: "clip" }) },
  track: { flex: 1, flexDirection: "row", ...onWeb({ willChange: "transform" }) },
});
