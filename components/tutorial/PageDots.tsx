import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { TUTORIAL_CARDS } from "@/domain/tutorial/lesson";
import { useAnnouncement } from "@/hooks/tutorial/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { cardName } from "./card-name";

interface PageDotsProps {
  index: number;
  position: SharedValue<number>;
  onTurn: (index: number) => void;
}

/** Shows which card is open, says so to screen readers, and turns to any other. */
export function PageDots({ index, position, onTurn }: PageDotsProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const names = TUTORIAL_CARDS.map((card) => cardName(t, card));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * position.get()}%` }],
  }));
  useAnnouncement(names[index] ?? "");

  return (
    <View style={styles.frame}>
      <View role="tablist" aria-label={t("tutorial.cards")} style={styles.dots}>
        {names.map((name, place) => (
          <Touchable
            key={place}
            role="tab"
            aria-label={name}
            aria-selected={place === index}
            onPress={() => onTurn(place)}
            style={styles.target}
          >
            <View style={[styles.dot, { borderColor: theme.muted }]} />
          </Touchable>
        ))}
        <Animated.View style={[styles.slider, slide]}>
          <View style={[styles.current, { backgroundColor: theme.accent }]} />
        </Animated.View>
      </View>
      <Text role="status" style={styles.unseen}>
        {names[index]}
      </Text>
    </View>
  );
}

const DOT = 8;

const styles = StyleSheet.create({
  // The outer targets reach into their surroundings, which leaves room for Next on a small phone.
  frame: { flexGrow: 0.4, flexShrink: 1, alignItems: "center", marginHorizontal: -SPACE.small },
  dots: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  target: {
    flexShrink: 1,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    outlineOffset: -3,
  },
  dot: { width: DOT, height: DOT, borderWidth: 1, borderRadius: RADIUS.pill },
  slider: {
    position: "absolute",
    width: `${100 / TUTORIAL_CARDS.length}%`,
    alignItems: "center",
    pointerEvents: "none",
  },
  current: { width: 22, height: DOT, borderRadius: RADIUS.pill },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
