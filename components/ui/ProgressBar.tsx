import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps) {
  const theme = useTheme();
  const width = `${Math.min(100, (100 * done) / Math.max(1, total))}%` as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.bar, { backgroundColor: theme.hairline }]}
    >
      <View style={[styles.bar, { width, backgroundColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADIUS.pill },
});
