import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { SECOND } from "@/domain/clock";

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ text1: message, props: { action }, visibilityTime: (action ? 8 : 4) * SECOND });
  AccessibilityInfo.announceForAccessibility(message);
}

export function offerUndo(message: string, undo: () => unknown): void {
  showToast(message, { label: t("common.undo"), onPress: undo });
}

export function hideToast(): void {
  Toast.hide();
}
