import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { ButtonRow } from "./ButtonRow";
import { Icon } from "./Icon";
import { Logo } from "./Logo";
import { useRaisedColor } from "./surface";
import { Text } from "./Text";

interface EmptyStateProps {
  /** The app's leaf stands here when there is no icon. */
  icon?: IconName;
  title: string;
  /** The screen has no title of its own, so this is its main heading. */
  titlesScreen?: boolean;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Says why there is nothing to show, be it empty, missing or failed. */
export function EmptyState({ icon, title, titlesScreen, message, children }: EmptyStateProps) {
  const backgroundColor = useTheme()[useRaisedColor()];
  return (
    <View style={styles.state}>
      {icon ? (
        <View style={[styles.disc, { backgroundColor }]}>
          <Icon name={icon} tone="accent" size={30} />
        </View>
      ) : (
        <Logo size={96} />
      )}
      <Text role="heading" aria-level={titlesScreen ? 1 : 2} variant="heading" centered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      {children && <ButtonRow style={styles.actions}>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.wide,
  },
  disc: { padding: 18, borderRadius: RADIUS.pill },
  actions: { alignSelf: "stretch", justifyContent: "center", marginTop: SPACE.small },
});
