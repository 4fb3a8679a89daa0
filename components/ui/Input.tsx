import { useState, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import type { TypeVariant } from "@/constants/type";
import { useTheme } from "@/hooks/useTheme";

import { useRaisedColor } from "./surface";
import { typeStyle } from "./Text";

// `maxLength` cuts pasted text silently and breaks Korean, Chinese and Japanese composition.
export interface InputProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  variant?: TypeVariant;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare text box. `Field` adds the visible label and the error. */
export function Input({
  label,
  variant = "body",
  invalid,
  leading,
  trailing,
  style,
  ...props
}: InputProps) {
  const theme = useTheme();
  const ground = theme[useRaisedColor()];
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? theme.accent : ground;
  // A line height pushes the text of a one-line field off centre on iOS.
  const { lineHeight, ...type } = typeStyle(variant, props.lang);

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: ground, borderColor: invalid ? theme.danger : focusColor },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={theme.muted}
        cursorColor={theme.accent}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          type,
          { color: theme.ink },
          props.multiline && [styles.multiline, { lineHeight }],
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 2, borderRadius: RADIUS.card },
  leading: { marginLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACE.medium,
    paddingVertical: 10,
    // The box's border shows focus instead.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    textAlignVertical: "top",
    ...Platform.select({ web: { fieldSizing: "content" as const } }),
  },
});
