import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useTabBarHeight } from "@/components/navigation/tabs";
import { SetupForm } from "@/components/practice/SetupForm";
import { testRoute } from "@/components/practice/test-routes";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Unloaded } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";
import { useTestSetup } from "@/hooks/useTestSetup";

export default function TestScreen() {
  const { t } = useTranslation();
  const view = useTestSetup();
  const tabBarHeight = useTabBarHeight();
  const setup = view.data;
  const hasWords = setup?.notes.some((note) => note.wordCount > 0);

  return (
    <Screen tab title={t("tabs.test")}>
      {!setup && <Unloaded view={view} />}
      {setup && hasWords && (
        <SetupForm {...setup} onOpen={(testId) => router.navigate(testRoute(testId))} />
      )}
      {setup && !hasWords && (
        <ScreenScroll>
          <EmptyState icon="cards" title={t("practice.empty")} message={t("practice.emptyHint")}>
            <Button label={t("missing.toLibrary")} onPress={() => router.navigate("/")} />
          </EmptyState>
        </ScreenScroll>
      )}
      <View style={{ height: tabBarHeight }} />
    </Screen>
  );
}
