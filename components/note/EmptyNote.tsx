import { useTranslation } from "react-i18next";

import type { MenuItem } from "../sheets/menu";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScreenScroll } from "../ui/ScreenScroll";

export function EmptyNote({ ways }: { ways: MenuItem[] }) {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <EmptyState icon="note" title={t("note.empty")} message={t("note.emptyHint")} />
      <RowGroup>
        {ways.map((way) => (
          <Row key={way.title} strong value="" {...way} />
        ))}
      </RowGroup>
    </ScreenScroll>
  );
}
