import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";

export interface NoticeProps {
  message: string;
  icon?: IconName;
  /** A quiet button or an icon button. */
  action?: ReactNode;
  /** Adds the margins of a notice that stands above a tray, outside any scrolling content. */
  inset?: boolean;
}

/** A line on marker ground that tells the learner something and never blocks. */
export function Notice({ message, icon = "alert", action, inset }: NoticeProps) {
  const theme = useTheme();
  return (
    <View style={[styles.notice, inset && styles.inset, { backgroundColor: theme.marker }]}>
      <Icon name={icon} tone="star" size={18} />
      <Text role="status" aria-live="polite" variant="detail" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: RADIUS.card,
  },
  inset: { marginTop: SPACE.small, marginHorizontal: SPACE.large },
  message: { flex: 1, padding: SPACE.small, paddingLeft: 10 },
});
