import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { SurfaceContext } from "./surface";

export function Card({ padded, style, ...props }: ViewProps & { padded?: boolean }) {
  const theme = useTheme();
  return (
    <SurfaceContext value="card">
      <View
        {...props}
        style={[styles.card, padded && styles.padded, { backgroundColor: theme.card }, style]}
      />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  padded: { padding: SPACE.large, gap: SPACE.medium },
});
