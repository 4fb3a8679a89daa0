import { Stack } from "expo-router";

import { useAppSelector } from "@/hooks/useStore";
import { useTheme } from "@/hooks/useTheme";

import { SheetHost } from "../sheets/SheetHost";
import { Toasts } from "../ui/Toasts";
import { CrashScreen } from "./CrashScreen";
import { StartScreen } from "./StartScreen";

/** Every route, behind its guard. A guarded route gives way to the first one that is open. */
export function AppStack() {
  const theme = useTheme();
  const phase = useAppSelector((state) => state.session.phase);
  const tutorialDone = useAppSelector((state) => state.preferences.tutorialDone);

  if (phase !== "signedIn" && phase !== "signedOut") {
    return <StartScreen phase={phase} />;
  }
  return (
    <>
      <SheetHost>
        <Stack
          unstable_screenErrorBoundary={CrashScreen}
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.page } }}
        >
          <Stack.Protected guard={phase === "signedIn"}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="folder/[id]" />
            {/* A swipe to the right highlights a row, so only a swipe from the edge goes back. */}
            <Stack.Screen name="note/[id]" options={{ fullScreenGestureEnabled: false }} />
            <Stack.Screen name="word/[id]" />
            <Stack.Screen name="deleted" />
            <Stack.Screen name="import" />
            <Stack.Screen name="practice/setup" />
            <Stack.Screen name="practice/[id]" />
            <Stack.Screen name="scan/index" />
            <Stack.Screen name="scan/[id]" />
          </Stack.Protected>
          <Stack.Protected guard={phase === "signedOut" && tutorialDone}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Screen name="tutorial" options={{ gestureEnabled: false }} />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="credits" />
        </Stack>
      </SheetHost>
      <Toasts />
    </>
  );
}
