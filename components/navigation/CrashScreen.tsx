import { router, type ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

/** Takes the place of a screen that threw while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        titlesScreen
        icon="alert"
        title={t("errors.crashed")}
        message={t("errors.dataIsSafe")}
      >
        <Button label={t("common.tryAgain")} onPress={retry} />
        <Button
          kind="secondary"
          label={t("missing.toLibrary")}
          onPress={() => router.dismissTo("/")}
        />
      </EmptyState>
    </Screen>
  );
}
