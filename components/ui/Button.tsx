import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { useRaisedColor } from "./surface";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

/** Below this window width, two `grow` buttons fit in one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 350;

type ButtonKind = "primary" | "secondary" | "quiet" | "danger";

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  iconLast?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  kind = "primary",
  icon,
  iconLast,
  busy,
  grow,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const looks: Record<ButtonKind, { ground?: ColorName; tone: ColorName }> = {
    primary: { ground: "accent", tone: "onAccent" },
    secondary: { ground: useRaisedColor(), tone: "ink" },
    quiet: { tone: "accent" },
    danger: { ground: "danger", tone: "onAccent" },
  };
  const { ground, tone } = looks[kind];
  const { width } = useWindowDimensions();
  const hasIconSpace = !grow || width >= MIN_WIDTH_FOR_ICONS;

  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        ground ? { backgroundColor: theme[ground] } : styles.quiet,
        grow && styles.grow,
        style,
      ]}
    >
      <View style={[styles.content, grow && styles.evenContent, iconLast && styles.reversed]}>
        {busy && <ActivityIndicator aria-hidden color={theme[tone]} />}
        {!busy && hasIconSpace && icon && <Icon name={icon} tone={tone} size={20} />}
        <Text variant="button" tone={tone} centered style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 20,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.pill,
  },
  quiet: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.medium },
  grow: { flexGrow: 1, minWidth: "40%", paddingHorizontal: SPACE.medium },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 7 },
  // Neighbours with short labels come out equally wide.
  evenContent: { minWidth: 104 },
  reversed: { flexDirection: "row-reverse" },
  label: { flexShrink: 1 },
});
