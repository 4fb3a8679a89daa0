import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { RADIUS, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  tone?: ColorName;
  ground?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  ground,
  filled,
  style,
  ...props
}: IconButtonProps) {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, ground && { backgroundColor: theme[ground] }, style]}
    >
      <Icon name={icon} tone={tone} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
