import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Unloaded } from "../ui/Loading";
import { Screen } from "../ui/Screen";

interface MissingProps {
  title: string;
  /** The view that looks for the item. Until it has an answer, the item is not missing yet. */
  view?: ComponentProps<typeof Unloaded>["view"] & { data?: unknown };
}

/** A screen whose folder, note or word is still loading, or is not there. */
export function Missing({ title, view }: MissingProps) {
  const { t } = useTranslation();
  return (
    <Screen title="">
      {view && view.data === undefined ? (
        <Unloaded view={view} />
      ) : (
        <EmptyState titlesScreen icon="search" title={title} message={view && t("missing.hint")}>
          <Button label={t("missing.toLibrary")} onPress={() => router.dismissTo("/")} />
          {view && (
            <Button
              kind="secondary"
              label={t("deleted.title")}
              onPress={() => router.replace("/deleted")}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
