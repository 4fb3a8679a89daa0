import { createContext, use, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Chip, type ChipProps } from "../ui/Chip";

const FIRST_DELAY = 220;
const STAGGER = 70;
const RISE = { duration: 200 };
const FLIGHT = { duration: 460, easing: Easing.inOut(Easing.cubic) };
/** On the page, lifted just above it, and landed. */
const STAGES = [0, 1, 2];

/** The words on the page, by term and in page order. */
export const PrintedWords = createContext(new Map<string, View | null>());

/** A chip that rises from its word on the page, and then flies to its own place. */
export function LiftingChip(props: ChipProps) {
  const printedWords = use(PrintedWords);
  const place = useRef<View>(null);
  const stage = useSharedValue(useReducedMotion() ? 2 : 0);
  const origin = useSharedValue({ across: 0, down: 0 });
  const flight = useAnimatedStyle(() => {
    const { across, down } = origin.get();
    return {
      opacity: Math.min(1, stage.get()),
      transform: [
        { translateX: interpolate(stage.get(), STAGES, [across, across, 0]) },
        { translateY: interpolate(stage.get(), STAGES, [down, down - 10, 0]) },
        { scale: interpolate(stage.get(), STAGES, [0.9, 1.08, 1]) },
      ],
    };
  });

  useLayoutEffect(() => {
    const word = printedWords.get(props.label)?.getBoundingClientRect();
    const chip = place.current?.getBoundingClientRect();
    if (word && chip) {
      origin.set({
        across: word.x - chip.x + (word.width - chip.width) / 2,
        down: word.y - chip.y + (word.height - chip.height) / 2,
      });
    }
    const delay = FIRST_DELAY + [...printedWords.keys()].indexOf(props.label) * STAGGER;
    stage.set(withDelay(delay, withSequence(withTiming(1, RISE), withTiming(2, FLIGHT))));
  }, [origin, printedWords, props.label, stage]);

  return (
    <View ref={place} collapsable={false}>
      <Animated.View style={flight}>
        <Chip {...props} />
      </Animated.View>
    </View>
  );
}
