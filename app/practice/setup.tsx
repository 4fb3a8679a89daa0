import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Missing } from "@/components/navigation/Missing";
import { SetupForm } from "@/components/practice/SetupForm";
import { testRoute } from "@/components/practice/test-routes";
import { Screen } from "@/components/ui/Screen";
import { useTestSetup } from "@/hooks/useTestSetup";

export default function SetupScreen() {
  const { t } = useTranslation();
  const { noteId } = useLocalSearchParams<{ noteId?: string }>();
  const view = useTestSetup();

  if (!view.data?.notes.some((note) => note.id === noteId)) {
    return <Missing title={t("missing.note")} view={view} />;
  }
  return (
    <Screen title={t("practice.newTest")}>
      <SetupForm
        {...view.data}
        noteId={noteId}
        onOpen={(testId) => router.replace(testRoute(testId, noteId))}
      />
    </Screen>
  );
}
