import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export function Hairline() {
  const theme = useTheme();
  return <View style={[styles.line, { backgroundColor: theme.hairline }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACE.large },
});
