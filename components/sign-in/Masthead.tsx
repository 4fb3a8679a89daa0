import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";

import { Logo } from "../ui/Logo";
import { Text } from "../ui/Text";

interface MastheadProps {
  title: string;
  message: string;
  /** Leaves room for the keyboard. */
  compact?: boolean;
}

export function Masthead({ title, message, compact }: MastheadProps) {
  return (
    <View style={[styles.masthead, !compact && styles.roomy]}>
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
  roomy: { flexGrow: 1, justifyContent: "flex-end" },
  message: { alignSelf: "stretch", paddingHorizontal: SPACE.large },
});
