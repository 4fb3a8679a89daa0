import { useTranslation } from "react-i18next";

import { choose } from "../sheets/menu";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import type { SectionProps } from "./section-props";

/** Which sheet of a workbook is being imported. */
export function SheetChoice({ preview: { lists, list: current }, revise }: SectionProps) {
  const { t } = useTranslation();

  async function changeSheet() {
    const sheets = lists.map((value) => ({ value, title: value.name }));
    const list = await choose(t("wordLists.format.sheet"), sheets, current);
    if (list) {
      await revise({ list, separator: undefined, headingRows: undefined, columns: undefined });
    }
  }

  return (
    <RowGroup>
      <Row
        title={t("wordLists.format.sheet")}
        detail={t("wordLists.format.sheetCount", { total: lists.length })}
        value={current.name}
        onPress={changeSheet}
      />
    </RowGroup>
  );
}
