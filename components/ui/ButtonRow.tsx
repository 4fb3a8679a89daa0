import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/layout";

/** Controls side by side, which stack when a translation or large text leaves no room. */
export function ButtonRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.small },
});
