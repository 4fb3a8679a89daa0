import { useTranslation } from "react-i18next";

import { excerptOf } from "@/domain/word-lists/entries";
import { SEPARATORS, type SeparatorName } from "@/domain/word-lists/separators";

import { choose } from "../sheets/menu";
import { openSheet } from "../sheets/open-sheet";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import type { SectionProps } from "./section-props";
import { SeparatorSheet } from "./SeparatorSheet";

const STARTS_OFFERED = 15;

export function FormatSection({ preview: { table }, revise }: SectionProps) {
  const { t } = useTranslation();
  const { rows, headingRows } = table;
  const firstRow = rows[headingRows];
  const headings = rows.slice(0, headingRows).flatMap((row) => row.cells);
  const separators = (Object.keys(SEPARATORS) as SeparatorName[]).map((name) => ({
    value: SEPARATORS[name],
    title: t(`wordLists.separators.${name}`),
  }));

  async function changeSeparator() {
    const other = { value: null, title: t("wordLists.format.other") };
    const chosen = await choose(
      t("wordLists.format.separator"),
      [...separators, other],
      table.separator
    );
    const separator =
      chosen === null
        ? await openSheet<string>((close) => <SeparatorSheet onClose={close} />)
        : chosen;
    if (separator !== undefined) {
      await revise({ separator, columns: undefined });
    }
  }

  async function changeStart() {
    const starts = rows.slice(0, STARTS_OFFERED).map(({ line, cells }, value) => ({
      value,
      title: excerptOf(cells),
      detail: t("wordLists.skipped.line", { line }),
    }));
    const chosen = await choose(t("wordLists.format.start"), starts, headingRows);
    if (chosen !== undefined) {
      await revise({ headingRows: chosen, columns: undefined });
    }
  }

  return (
    <Section title={t("wordLists.format.title")}>
      <RowGroup>
        {table.separator !== null && (
          <Row
            title={t("wordLists.format.separator")}
            value={
              separators.find(({ value }) => value === table.separator)?.title ?? table.separator
            }
            onPress={changeSeparator}
          />
        )}
        <Row
          title={t("wordLists.format.start")}
          detail={headingRows > 0 && t("wordLists.format.above", { text: excerptOf(headings) })}
          value={firstRow ? t("wordLists.skipped.line", { line: firstRow.line }) : ""}
          onPress={changeStart}
        />
      </RowGroup>
    </Section>
  );
}
