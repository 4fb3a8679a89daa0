import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { WordSummary } from "@/domain/word-summary";
import { useWaitReason } from "@/hooks/useFillProgress";

import { Button } from "../ui/Button";
import { Notice, type NoticeProps } from "../ui/Notice";
import { retry } from "./word-actions";

interface FillNoticeProps extends Pick<NoticeProps, "inset"> {
  words: WordSummary[];
  /** What takes its place when there is nothing to say. */
  children?: ReactNode;
}

/** Says why words are waiting or have failed, and offers to retry the failed ones. */
export function FillNotice({ words, inset, children }: FillNoticeProps) {
  const { t } = useTranslation();
  const waitReason = useWaitReason(words);
  const failed = words.filter((word) => word.enrichState === "failed");

  if (waitReason) {
    return <Notice inset={inset} icon="cloud" message={t(`filling.waiting.${waitReason}`)} />;
  }
  if (failed.length === 0) {
    return children;
  }
  const [silence = "unknown", ...otherReasons] = new Set(
    failed.map((word) => word.progress?.silence)
  );
  return (
    <Notice
      inset={inset}
      message={t(`filling.failed.${otherReasons.length === 0 ? silence : "unknown"}`, {
        count: failed.length,
      })}
      action={
        <Button
          kind="quiet"
          label={words.length === 1 ? t("common.retry") : t("filling.retryAll")}
          onPress={() => retry(failed)}
        />
      }
    />
  );
}
