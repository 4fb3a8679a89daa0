import { useTranslation } from "react-i18next";

import { COLUMN_ROLES, type ColumnRole } from "@/domain/word-lists/column-names";
import { withRole, type Column } from "@/domain/word-lists/columns";
import { excerptOf } from "@/domain/word-lists/entries";

import { choose } from "../sheets/menu";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import type { SectionProps } from "./section-props";

const CELLS_SHOWN = 3;
const IN_STUDY_LANGUAGE: ColumnRole[] = ["term", "reading", "example", "sentence"];

function FirstCells({ column: { role, values }, lang }: { column: Column; lang: string }) {
  return (
    <Text variant="detail" tone="muted" lang={IN_STUDY_LANGUAGE.includes(role) ? lang : undefined}>
      {excerptOf([...new Set(values)].slice(0, CELLS_SHOWN))}
    </Text>
  );
}

export function ColumnsSection({ preview: { columns, destination }, revise }: SectionProps) {
  const { t } = useTranslation();
  const roles = COLUMN_ROLES.map((value) => ({ value, title: t(`wordLists.roles.${value}`) }));
  const titleOf = ({ label }: Column, index: number) =>
    excerptOf([label]) || t("wordLists.columns.numbered", { number: index + 1 });

  async function changeRole(column: Column, index: number) {
    const role = await choose(titleOf(column, index), roles, column.role);
    if (role) {
      await revise({ columns: withRole(columns, index, role) });
    }
  }

  return (
    <Section title={t("wordLists.columns.title")}>
      <RowGroup>
        {columns.map(
          (column, index) =>
            (column.values.length > 0 || column.role === "term") && (
              <Row
                key={index}
                title={titleOf(column, index)}
                tone={column.role === "ignored" ? "muted" : "ink"}
                detail={<FirstCells column={column} lang={destination.lang} />}
                value={t(`wordLists.roles.${column.role}`)}
                onPress={() => changeRole(column, index)}
              />
            )
        )}
      </RowGroup>
    </Section>
  );
}
