import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/domain/limits";
import { useDismissKey } from "@/hooks/useDismissKey";
import { useImport } from "@/hooks/word-lists/useImport";
import type { ListReader } from "@/hooks/word-lists/useListPreview";
import type { ListPreview } from "@/services/word-lists/preview";

import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenScroll } from "../ui/ScreenScroll";
import { Tray } from "../ui/Tray";
import { ColumnsSection } from "./ColumnsSection";
import { DestinationSection } from "./DestinationSection";
import { FirstWords } from "./FirstWords";
import { FormatSection } from "./FormatSection";
import { RefusalNotice } from "./RefusalNotice";
import { SheetChoice } from "./SheetChoice";
import { Tallies } from "./Tallies";

/** Why the list cannot be added as it stands. */
function obstacleTo(t: TFunction, { plan, duplicates }: ListPreview): string | null {
  if (plan.notesOverLimit > 0) {
    const count = plan.notesOverLimit;
    return t("wordLists.preview.tooManyNotes", { count, limit: LIMITS.notesPerAccount });
  }
  if (plan.wordCount === 0) {
    return t(`wordLists.preview.${duplicates.length > 0 ? "allKnown" : "noWords"}`);
  }
  return null;
}

/** The second step of an import: what it would do, with every guess open to change. */
export function ImportPreview({
  preview,
  refusal,
  isReading,
  revise,
  discard,
}: ListReader & { preview: ListPreview }) {
  const { t } = useTranslation();
  const [save, isSaving] = useImport();
  const obstacle = obstacleTo(t, preview);
  useDismissKey(discard);

  return (
    <Screen
      title={t("wordLists.preview.title")}
      subtitle={preview.list.name}
      leading={
        <IconButton icon="back" label={t("common.back")} disabled={isSaving} onPress={discard} />
      }
    >
      <ScreenScroll>
        {preview.lists.length > 1 && <SheetChoice preview={preview} revise={revise} />}
        <Tallies preview={preview} />
        <FirstWords preview={preview} />
        <DestinationSection preview={preview} revise={revise} />
        <ColumnsSection preview={preview} revise={revise} />
        <FormatSection preview={preview} revise={revise} />
      </ScreenScroll>
      <Tray stacked={Boolean(refusal ?? obstacle)}>
        {refusal ? <RefusalNotice code={refusal} /> : obstacle && <Notice message={obstacle} />}
        <Button
          grow
          busy={isReading || isSaving}
          disabled={obstacle !== null}
          label={t("wordLists.preview.add", { count: preview.plan.wordCount })}
          onPress={() => save(preview)}
        />
      </Tray>
    </Screen>
  );
}
