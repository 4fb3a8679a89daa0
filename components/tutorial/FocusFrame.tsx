import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** A camera's four brackets around its parent. */
export function FocusFrame() {
  const theme = useTheme();
  return (
    <View style={styles.frame}>
      {CORNERS.map((corner, turns) => (
        <View
          key={turns}
          style={[
            styles.bracket,
            corner,
            { borderColor: theme.accent, transform: [{ rotate: `${turns * 90}deg` }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", top: -8, right: -13, bottom: -8, left: -13 },
  bracket: {
    position: "absolute",
    width: 18,
    height: 18,
    borderTopWidth: 2.5,
    borderLeftWidth: 2.5,
    borderTopLeftRadius: RADIUS.small,
  },
});
