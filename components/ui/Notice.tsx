import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface NoticeProps {
  message: string;
  icon?: IconName;
  /** A quiet button. It wraps below `message` when both do not fit in one row. */
  action?: ReactNode;
  /** Adds a close button. */
  dismiss?: { label: string; onPress: () => unknown };
  /** Adds the margins of a notice that is outside any scroll view. */
  inset?: boolean;
}

/** A line on marker ground that tells the learner something and never blocks. */
export function Notice({ message, icon = "alert", action, dismiss, inset }: NoticeProps) {
  const theme = useTheme();
  return (
    <View style={[styles.notice, inset && styles.inset, { backgroundColor: theme.marker }]}>
      <View style={styles.content}>
        <Icon name={icon} tone="star" size={18} />
        <Text role="status" aria-live="polite" variant="detail" style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.controls}>
        {action}
        {dismiss && <IconButton icon="close" tone="muted" {...dismiss} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingLeft: 14,
    borderRadius: RADIUS.card,
  },
  inset: { marginTop: SPACE.small, marginHorizontal: SPACE.large },
  content: {
    flexGrow: 1,
    flexBasis: "56%",
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
  },
  message: { flex: 1, padding: SPACE.small, paddingLeft: 10 },
  controls: { flexDirection: "row", alignItems: "center" },
});
