import { t } from "i18next";
import type { ComponentProps } from "react";

import type { MenuItem } from "../sheets/menu";
import { openSheet } from "../sheets/open-sheet";
import { ExportSheet } from "../word-lists/ExportSheet";

export function exportItem(scope: ComponentProps<typeof ExportSheet>["scope"]): MenuItem {
  return {
    icon: "export",
    title: scope === "notebook" ? t("library.exportAll") : t("library.export"),
    onPress: () => openSheet((close) => <ExportSheet scope={scope} onClose={close} />),
  };
}
