import { useTranslation } from "react-i18next";

import { LIMITS } from "@/domain/limits";
import type { Scan, ScanStage } from "@/domain/scan-review";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Loading } from "../ui/Loading";
import { goBack } from "../ui/Screen";
import { ScreenScroll } from "../ui/ScreenScroll";
import { Tray } from "../ui/Tray";
import { retake, retryScan } from "./scan-actions";
import { ScanPhoto } from "./ScanPhoto";
import { describeProblem, formatMoment, STAGE_ICONS } from "./wording";

/** A scan that has no words to review, or none yet. */
export function ScanStatus({ scan, stage }: { scan: Scan; stage: ScanStage }) {
  const { t, i18n } = useTranslation();
  const { state } = scan;
  const title = t(`scan.stages.${stage}`);

  function explain() {
    switch (state.kind) {
      case "refused":
        return describeProblem(t, state.problem);
      case "overLimit":
        return t("scan.hints.overLimit", {
          limit: LIMITS.scansPerDay,
          time: formatMoment(i18n.language, state.until),
        });
      case "ready":
        return t(state.review.hardToRead ? "scan.hardToRead" : "scan.hints.empty");
      default:
        return t(state.kind === "delayed" ? "scan.hints.delayed" : "scan.hints.offline");
    }
  }

  return (
    <>
      <ScreenScroll>
        <ScanPhoto scanId={scan.id} />
        {stage === "reading" ? (
          <Loading message={title} />
        ) : (
          <EmptyState icon={STAGE_ICONS[stage]} title={title} message={explain()} />
        )}
      </ScreenScroll>
      <Tray>
        {stage === "empty" || stage === "refused" ? (
          <Button grow icon="camera" label={t("scan.retake")} onPress={() => retake(scan)} />
        ) : (
          <Button grow kind="secondary" label={t("scan.later")} onPress={goBack} />
        )}
        {state.kind === "delayed" && (
          <Button grow label={t("common.tryAgain")} onPress={() => retryScan(scan)} />
        )}
      </Tray>
    </>
  );
}
