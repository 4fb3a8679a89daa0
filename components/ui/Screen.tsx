import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Goes back, or to the library when the screen was opened by a link. */
export function goBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

interface ScreenProps {
  /** A screen without a title has no header. */
  title?: string;
  subtitle?: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  /** Replaces the back arrow. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Lifts the foot of the screen above the keyboard. A `ScreenScroll` minds its own fields. */
  avoidsKeyboard?: boolean;
  /** Makes room for two columns. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  tab,
  leading,
  actions,
  avoidsKeyboard,
  wide,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: theme.page }]}>
      <View role="main" style={[styles.column, wide && styles.wide]}>
        {title !== undefined && (
          <View style={[styles.header, tab && styles.tabHeader]}>
            {!tab &&
              (leading ?? <IconButton icon="back" label={t("common.back")} onPress={goBack} />)}
            <View style={styles.fill}>
              {title !== "" && (
                <Text role="heading" variant={tab ? "title" : "heading"} numberOfLines={1}>
                  {title}
                </Text>
              )}
              {Boolean(subtitle) && (
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
          </View>
        )}
        {avoidsKeyboard ? (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={insets.top}
            style={styles.fill}
          >
            {children}
          </KeyboardAvoidingView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  wide: { maxWidth: 2 * COLUMN_WIDTH },
  header: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingTop: SPACE.small,
    paddingBottom: SPACE.tiny,
    paddingHorizontal: SPACE.small,
  },
  tabHeader: { minHeight: 70, paddingTop: SPACE.large, paddingLeft: 20 },
});
