import { usePathname } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { COLUMN_WIDTH, FLOATING_SHADOW, RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { ToastAction } from "@/services/device/toast";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ABOVE_TRAY = 92;
const ABOVE_SCAN_BUTTON = 156;

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ text1, props: { action }, isVisible, hide }: ToastProps) {
  const theme = useTheme();
  const marginBottom = usePathname() === "/" ? ABOVE_SCAN_BUTTON : ABOVE_TRAY;

  function runAction() {
    hide();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.frame, { marginBottom }]}>
      {isVisible && (
        <View style={[styles.card, { backgroundColor: theme.ink }]}>
          <Text variant="detail" tone="page" style={styles.message}>
            {text1}
          </Text>
          {action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text variant="button" tone="marker">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const config = { info: (props: ToastProps) => <ToastCard {...props} /> };

export function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast type="info" position="bottom" bottomOffset={insets.bottom} config={config} />;
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: COLUMN_WIDTH, paddingHorizontal: SPACE.wide },
  card: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: SPACE.large, paddingVertical: SPACE.medium },
  action: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: SPACE.large },
});
