import { usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useModalFocus } from "@/hooks/useModalFocus";

import { closeSheet, useOpenSheet } from "./open-sheet";

/**
 * Draws the open sheet over the app. It is no native modal, because iOS cannot present a picker, a
 * share sheet or another modal while one is closing, and toasts would lie beneath it.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheet = useOpenSheet();
  const pathname = usePathname();
  const isCovered = sheet !== null;

  useEffect(() => closeSheet, [pathname]);
  useModalFocus(sheet?.id ?? null);

  return (
    <>
      <View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheet && (
        <View key={sheet.id} style={StyleSheet.absoluteFill}>
          {sheet.content}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
