import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";

import { COLORS } from "@/constants/colors";
import { ThemeContext } from "@/hooks/useTheme";
import { store } from "@/store/store";

export function AppProviders({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === "dark" ? COLORS.dark : COLORS.light;
  return (
    <Provider store={store}>
      <ThemeContext value={colors}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
          <KeyboardProvider>{children}</KeyboardProvider>
          <StatusBar style="auto" />
        </GestureHandlerRootView>
      </ThemeContext>
    </Provider>
  );
}
