import type { TFunction } from "i18next";

import type { FolderSummary, NoteSummary } from "@/database/library";

/** Joins the facts that apply with dots. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

/** The line under a folder's or note's name. */
export function describe(t: TFunction, item: FolderSummary | NoteSummary): string {
  return joinFacts(
    "lang" in item ? t(`languages.${item.lang}`) : t("counts.notes", { count: item.noteCount }),
    t("counts.words", { count: item.wordCount }),
    item.mistakeCount > 0 && t("counts.mistakes", { count: item.mistakeCount })
  );
}
