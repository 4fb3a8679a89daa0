import NativeSlider from "@react-native-community/slider";
import type { KeyboardEvent } from "react";
import { Platform, StyleSheet } from "react-native";

import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface SliderProps {
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  least: number;
  most: number;
  step: number;
  onChange: (value: number) => void;
}

/** Stands in a card, under the `Row` that shows its value. */
export function Slider({ label, value, valueText, least, most, step, onChange }: SliderProps) {
  const theme = useTheme();

  function move(target: number) {
    // Tenths add up to such values as 1.2000000000000002.
    const next = Math.min(most, Math.max(least, Number(target.toFixed(2))));
    if (next !== value) {
      onChange(next);
    }
  }

  // The library's web slider takes no keys.
  function moveByKey(event: KeyboardEvent) {
    const target = {
      ArrowLeft: value - step,
      ArrowDown: value - step,
      ArrowRight: value + step,
      ArrowUp: value + step,
      Home: least,
      End: most,
    }[event.key];
    if (target !== undefined) {
      event.preventDefault();
      move(target);
    }
  }

  // Phones take only whole numbers for a range, and their own sliders already report one.
  const webProps = Platform.OS === "web" && {
    tabIndex: 0 as const,
    "aria-valuemin": least,
    "aria-valuemax": most,
    "aria-valuenow": value,
    onKeyDown: moveByKey,
  };

  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuetext={valueText}
      {...webProps}
      tapToSeek
      value={value}
      minimumValue={least}
      maximumValue={most}
      step={step}
      minimumTrackTintColor={theme.accent}
      maximumTrackTintColor={theme.hairline}
      thumbTintColor={theme.accent}
      onValueChange={move}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: {
    height: TOUCH_TARGET,
    marginTop: -SPACE.tiny,
    marginHorizontal: SPACE.large,
    marginBottom: SPACE.small,
  },
});
