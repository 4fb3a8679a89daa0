import { router } from "expo-router";
import type { TFunction } from "i18next";

import type { MenuItem } from "../sheets/menu";

export function waysToAdd(t: TFunction, noteId: string, onType: () => void): MenuItem[] {
  const open = (pathname: string) => () => router.navigate({ pathname, params: { noteId } });
  return [
    { icon: "edit", title: t("library.addWord"), detail: t("note.addWordHint"), onPress: onType },
    {
      icon: "camera",
      title: t("library.scanPage"),
      detail: t("note.scanHint"),
      onPress: open("/scan"),
    },
    {
      icon: "import",
      title: t("library.import"),
      detail: t("note.importHint"),
      onPress: open("/import"),
    },
  ];
}
