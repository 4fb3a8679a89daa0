import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACE } from "@/constants/layout";

/** Keeps a field's error and buttons above the keyboard along with the field. */
const ROOM_BELOW_CARET = 96;

interface ScreenScrollProps extends ScrollViewProps {
  /** Room to leave for whatever floats over the foot of the screen. */
  clearance?: number;
}

/** A screen's scrolling content, which keeps the focused field clear of the keyboard. */
export function ScreenScroll({ clearance = 0, children, ...props }: ScreenScrollProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_BELOW_CARET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View style={[styles.content, { paddingBottom: SPACE.large + clearance }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 20, paddingTop: SPACE.small, paddingHorizontal: SPACE.large },
});
