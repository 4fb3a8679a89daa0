import { reloadAppAsync } from "expo";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Loading } from "../ui/Loading";
import { Screen } from "../ui/Screen";

/** What shows until the notebook is open, or when it cannot be. */
export function StartScreen({ phase }: { phase: "starting" | "elsewhere" | "failed" }) {
  const { t } = useTranslation();
  return (
    <Screen>
      {phase === "starting" && <Loading />}
      {phase === "elsewhere" && (
        <EmptyState titlesScreen title={t("start.elsewhere")} message={t("start.elsewhereHint")} />
      )}
      {phase === "failed" && (
        <EmptyState
          titlesScreen
          icon="alert"
          title={t("start.failed")}
          message={t("start.failedHint")}
        >
          <Button label={t("common.tryAgain")} onPress={reloadAppAsync} />
        </EmptyState>
      )}
    </Screen>
  );
}
