import { useTranslation } from "react-i18next";

import { dismissFailures } from "@/database/enrichment-queue";
import { idsOf } from "@/database/placement";
import type { WordSummary } from "@/domain/word-summary";
import { useWaitReason } from "@/hooks/useFillProgress";
import { writeNotebook } from "@/store/workspace";

import { Button } from "../ui/Button";
import { Notice, type NoticeProps } from "../ui/Notice";
import { retryEnrichment } from "./word-actions";

interface FillNoticeProps extends Pick<NoticeProps, "inset"> {
  words: WordSummary[];
  /** Adds a close button, which hides the failure notice until another word fails. */
  dismissible?: boolean;
}

/** Says why words are waiting or have failed, and offers to retry the failed ones. */
export function FillNotice({ words, inset, dismissible }: FillNoticeProps) {
  const { t } = useTranslation();
  const waitReason = useWaitReason(words);
  const failedWords = words.filter((word) => word.enrichState === "failed");
  const isDismissed = dismissible && failedWords.every((word) => word.progress?.isDismissed);

  if (waitReason) {
    return <Notice inset={inset} icon="cloud" message={t(`filling.waiting.${waitReason}`)} />;
  }
  if (failedWords.length === 0 || isDismissed) {
    return null;
  }

  const [reason = "unknown", ...otherReasons] = new Set(
    failedWords.map((word) => word.progress?.silence)
  );
  const dismissNotice = () =>
    writeNotebook((transaction) => dismissFailures(transaction, idsOf(failedWords)));

  return (
    <Notice
      inset={inset}
      message={t(`filling.failed.${otherReasons.length === 0 ? reason : "unknown"}`, {
        count: failedWords.length,
      })}
      action={
        <Button
          kind="quiet"
          label={words.length === 1 ? t("common.retry") : t("filling.retryAll")}
          onPress={() => retryEnrichment(failedWords)}
        />
      }
      dismiss={dismissible ? { label: t("filling.dismiss"), onPress: dismissNotice } : undefined}
    />
  );
}
