import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { SkippedRow, SkipReason } from "@/domain/word-lists/entries";

import { Sheet } from "../sheets/Sheet";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";

const ROWS_AT_A_TIME = 100;

function describe(t: TFunction, reason: SkipReason): string {
  return reason.code === "tooLong"
    ? t("wordLists.skipped.tooLong", { field: t(`fields.${reason.field}`), limit: reason.limit })
    : t(`wordLists.skipped.${reason.code}`, { ...reason });
}

interface SkippedSheetProps {
  title: string;
  rows: SkippedRow[];
  onClose: () => void;
}

/** The rows that add no word, each with its line and its reason. */
export function SkippedSheet({ title, rows, onClose }: SkippedSheetProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <Sheet title={title} onClose={onClose}>
      {/* The rows hold no control, so the card takes the focus that lets arrow keys scroll. */}
      <RowGroup tabIndex={0}>
        {rows.slice(0, shown).map(({ line, excerpt, reason }) => (
          <Row
            key={line}
            title={excerpt}
            detail={`${t("wordLists.skipped.line", { line })} · ${describe(t, reason)}`}
          />
        ))}
      </RowGroup>
      {shown < rows.length && (
        <Button
          kind="secondary"
          label={t("wordLists.skipped.showMore")}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
}
