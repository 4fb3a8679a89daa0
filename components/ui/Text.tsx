import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import type { ColorName } from "@/constants/colors";
import { TYPE, type TypeVariant } from "@/constants/type";
import { useTheme } from "@/hooks/useTheme";

import { fontFor } from "./fonts";

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: ColorName;
  centered?: boolean;
}

export function typeStyle(variant: TypeVariant, language: string | undefined): TextStyle {
  const { face, ...size } = TYPE[variant];
  return { ...size, ...fontFor(face, language) };
}

/** Pass `lang` for text in a study language: it picks the character shapes and the spoken voice. */
export function Text({ variant = "body", tone = "ink", centered, style, ...props }: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      accessibilityLanguage={props.lang}
      {...props}
      style={[
        typeStyle(variant, props.lang),
        { color: theme[tone] },
        centered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
