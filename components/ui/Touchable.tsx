import type { KeyboardEvent, ReactNode, Ref } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** What every control is made of: a button by default, which dims while pressed or disabled. */
export function Touchable({ role = "button", style, onPress, ...props }: TouchableProps) {
  // react-native-web lets Space press buttons only, though check boxes and radios need it too.
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key === " " && role !== "button" && !props.disabled) {
      event.preventDefault();
      onPress?.();
    }
  }

  return (
    <Pressable
      role={role}
      onKeyDown={Platform.OS === "web" ? pressOnSpace : undefined}
      onPress={() => onPress?.()}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
