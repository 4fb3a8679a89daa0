import { router } from "expo-router";
import { t } from "i18next";

import type { Scan } from "@/domain/scan-review";
import { showToast } from "@/services/device/toast";
import { workspace } from "@/store/workspace";

import { confirm } from "../sheets/confirm";

function reportFailure() {
  showToast(t("errors.writeFailed"));
}

export function retryScan({ id }: Scan): Promise<void> {
  return workspace().scanner.retry(id).catch(reportFailure);
}

export function discardScan({ id }: Scan): Promise<void> {
  return workspace().scanner.discard(id).catch(reportFailure);
}

/** `leave` runs first, so that the scan's own screen never shows it missing. */
export async function askToDiscard(scan: Scan, leave?: () => void): Promise<void> {
  const isSure = await confirm({
    title: t("scan.discardQuestion"),
    message: t("scan.discardHint"),
    action: t("scan.discard"),
    destructive: true,
  });
  if (isSure) {
    leave?.();
    await discardScan(scan);
  }
}

export function retake(scan: Scan): Promise<void> {
  router.replace({
    pathname: "/scan",
    params: { noteId: scan.noteId ?? undefined, lang: scan.lang },
  });
  return discardScan(scan);
}
