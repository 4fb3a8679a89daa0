import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

/** A highlighter's stroke behind a term. */
export function Marker({ on, children }: { on: boolean; children: ReactNode }) {
  const theme = useTheme();
  return (
    <View style={styles.term}>
      {on && <View style={[styles.stroke, { backgroundColor: theme.marker }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  term: { maxWidth: "100%", alignSelf: "flex-start" },
  stroke: {
    position: "absolute",
    top: "10%",
    right: -5,
    bottom: "2%",
    left: -4,
    borderRadius: 4,
    transform: [{ skewX: "-8deg" }],
  },
});
