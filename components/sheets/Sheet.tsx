import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, RADIUS, SPACE } from "@/constants/layout";
import { useDismissKey } from "@/hooks/useDismissKey";
import { useTheme } from "@/hooks/useTheme";

import { Appear } from "../ui/Appear";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Ignores taps outside the sheet, so that a stray one loses no typed text. */
  holdsInput?: boolean;
  /** Replaces the close button. */
  action?: ReactNode;
  children: ReactNode;
}

/** The panel that `openSheet` shows. */
export function Sheet({ title, onClose, holdsInput, action, children }: SheetProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const dismiss = () => onClose();
  useDismissKey(dismiss);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.layer}
    >
      <Appear style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={holdsInput}
          onPress={dismiss}
          style={styles.fill}
        />
      </Appear>
      <Appear
        rise={SPACE.huge}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={dismiss}
        style={[styles.panel, { backgroundColor: theme.page, marginTop: insets.top + SPACE.wide }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.fill}>
            {title}
          </Text>
          {action ?? (
            <IconButton icon="close" tone="muted" label={t("common.close")} onPress={dismiss} />
          )}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.large }]}
        >
          {children}
        </ScrollView>
      </Appear>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 14,
    paddingBottom: 6,
    paddingLeft: 20,
    paddingRight: SPACE.small,
  },
  content: { gap: SPACE.large, paddingTop: SPACE.tiny, paddingHorizontal: SPACE.large },
});
