import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Results } from "@/components/practice/Results";
import { RunningTest } from "@/components/practice/RunningTest";
import { leaveTest } from "@/components/practice/test-routes";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Unloaded } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { useTestQuery } from "@/store/views/tests";

export default function PracticeScreen() {
  const { t } = useTranslation();
  const { id, noteId } = useLocalSearchParams<{ id: string; noteId?: string }>();
  const view = useTestQuery(id);
  const test = view.currentData;
  const word = test?.remaining[0];
  const hasResults = test && !word && test.answerCount > 0;
  const leave = () => leaveTest(noteId);

  return (
    <Screen
      title={t(hasResults ? "practice.results" : "tabs.test")}
      leading={<IconButton icon="back" label={t("common.back")} onPress={leave} />}
    >
      {test === undefined && <Unloaded view={view} />}
      {test && word && <RunningTest test={test} word={word} />}
      {hasResults && (
        <Results test={test} onOpen={(next) => router.setParams({ id: next })} onDone={leave} />
      )}
      {(test === null || test?.cardCount === 0) && (
        <EmptyState icon="cards" title={t("practice.gone")} message={t("practice.goneHint")}>
          <Button label={t("practice.newTest")} onPress={leaveTest} />
        </EmptyState>
      )}
    </Screen>
  );
}
