import { useState } from "react";
import { useTranslation } from "react-i18next";

import { outlineOfScope, type ExportScope } from "@/domain/word-lists/outline";
import type { ExportFormat } from "@/domain/word-lists/write";
import { useExport } from "@/hooks/word-lists/useExport";
import { useLibraryQuery } from "@/store/views/notebook";

import { Sheet } from "../sheets/Sheet";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";

const FORMATS: ExportFormat[] = ["csv", "anki"];

export function ExportSheet({ scope, onClose }: { scope: ExportScope; onClose: () => void }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>("csv");
  const { exportAs, isBusy, hasFailed } = useExport(scope, onClose);
  const { data: library } = useLibraryQuery();
  const { name, notes } = outlineOfScope(library ?? { folders: [], notes: [] }, scope);
  const count = notes.reduce((total, note) => total + note.wordCount, 0);

  return (
    <Sheet
      title={name ? t("wordLists.export.named", { name }) : t("wordLists.export.notebook")}
      onClose={onClose}
    >
      <RowGroup role="radiogroup" aria-label={t("wordLists.format.title")}>
        {FORMATS.map((offered) => (
          <Row
            key={offered}
            role="radio"
            checked={offered === format}
            title={t(`wordLists.export.${offered}.title`)}
            detail={t(`wordLists.export.${offered}.detail`)}
            onPress={() => setFormat(offered)}
          />
        ))}
      </RowGroup>
      {library && count === 0 && <Notice message={t("wordLists.export.noWords")} />}
      {hasFailed && <Notice message={t("wordLists.export.failed")} />}
      <Button
        icon="export"
        label={t("wordLists.export.action", { count })}
        busy={isBusy}
        disabled={count === 0}
        onPress={() => exportAs(format)}
      />
    </Sheet>
  );
}
