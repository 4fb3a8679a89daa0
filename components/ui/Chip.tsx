import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { useRaisedColor } from "./surface";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  lang?: string;
  icon?: IconName;
  active?: boolean;
}

/** A small pill inside a full-size target. Rows of chips need a column gap and no row gap. */
export function Chip({ label, lang, icon, active, style, ...props }: ChipProps) {
  const theme = useTheme();
  const raised = useRaisedColor();
  const tone = active ? "onAccent" : "ink";
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[styles.pill, { backgroundColor: theme[active ? "accent" : raised] }]}>
        {icon && <Icon name={icon} tone={tone} size={17} />}
        <Text variant="detail" tone={tone} lang={lang} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
