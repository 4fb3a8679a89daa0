import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";

import { Text, type TextProps } from "./Text";

export function Label({ style, ...props }: TextProps) {
  return <Text variant="caption" tone="muted" {...props} style={[styles.label, style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Label role="heading" aria-level={2} style={styles.heading}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.small },
  label: { textTransform: "uppercase", letterSpacing: 0.8 },
  heading: { marginLeft: SPACE.tiny },
});
