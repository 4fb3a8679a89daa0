import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";

export function CheckMark({ checked }: { checked: boolean }) {
  const theme = useTheme();
  const look = checked
    ? { backgroundColor: theme.accent, borderColor: theme.accent }
    : { borderColor: theme.muted };
  return (
    <View style={[styles.mark, look]}>
      {checked && <Icon name="check" tone="onAccent" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
