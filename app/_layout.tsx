import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";

import { AppProviders } from "@/components/navigation/AppProviders";
import { AppStack } from "@/components/navigation/AppStack";
import { FONT_FILES } from "@/components/ui/fonts";
import { startApp } from "@/store/start";
import { store } from "@/store/store";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

void preventAutoHideAsync();
const starting = startApp(store.dispatch);

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const canDraw = hasFonts || fontError !== null;

  useEffect(() => {
    if (canDraw) {
      void starting.then(hide);
    }
  }, [canDraw]);

  return <AppProviders>{canDraw && <AppStack />}</AppProviders>;
}
