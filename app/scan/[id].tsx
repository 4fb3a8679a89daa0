import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { joinFacts } from "@/components/library/summaries";
import { Missing } from "@/components/navigation/Missing";
import { Review } from "@/components/scan/Review";
import { askToDiscard } from "@/components/scan/scan-actions";
import { ScanStatus } from "@/components/scan/ScanStatus";
import { IconButton } from "@/components/ui/IconButton";
import { goBack, Screen } from "@/components/ui/Screen";
import { useScans } from "@/hooks/scan/useScans";

export default function ReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { view, scans } = useScans();
  const scan = scans.find((candidate) => candidate.id === id);

  if (!scan) {
    return <Missing title={t("scan.gone")} view={view.data ? undefined : view} />;
  }
  const review =
    scan.stage === "ready" && scan.state.kind === "ready" ? scan.state.review : undefined;
  return (
    <Screen
      title={t("scan.review")}
      subtitle={
        review &&
        joinFacts(
          t(`languages.${review.lang}`),
          t("scan.found", { count: review.tokens.length + review.dropped })
        )
      }
      actions={
        <IconButton
          icon="trash"
          label={t("scan.discard")}
          onPress={() => askToDiscard(scan, goBack)}
        />
      }
    >
      {review ? (
        <Review scan={scan} review={review} />
      ) : (
        <ScanStatus scan={scan} stage={scan.stage} />
      )}
    </Screen>
  );
}
