import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACE } from "@/constants/layout";

import { Logo } from "../ui/Logo";
import { Text } from "../ui/Text";

const FULL_FORM_HEIGHT = 720;

interface MastheadProps {
  title: string;
  message: string;
  /** Leaves room for the keyboard. */
  compact?: boolean;
}

export function Masthead({ title, message, compact }: MastheadProps) {
  // Centring the form instead would move it under the thumb when the providers' buttons arrive.
  const spareHeight = Math.max(0, useWindowDimensions().height - FULL_FORM_HEIGHT);
  return (
    <View style={[styles.masthead, !compact && { marginTop: spareHeight / 3 }]}>
      <Logo size={compact ? 56 : 88} />
      <Text role="heading" variant={compact ? "title" : "display"} centered>
        {title}
      </Text>
      <Text tone="muted" centered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: "center", gap: SPACE.tiny, paddingTop: SPACE.wide },
  message: { alignSelf: "stretch", paddingHorizontal: SPACE.large },
});
