import { useTranslation } from "react-i18next";

import type { NoteViewControls } from "@/hooks/useNoteView";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenScroll } from "../ui/ScreenScroll";

/** Says why a filter or a search shows none of a note's words. */
export function NoMatches({ view }: { view: NoteViewControls }) {
  const { t } = useTranslation();
  const { filter, query } = view.arrangement;
  const isSearch = filter === "all" || query.trim() !== "";
  return (
    <ScreenScroll>
      <EmptyState
        icon={isSearch ? "search" : "filter"}
        title={isSearch ? t("library.noMatch", { query }) : t(`note.emptyFilters.${filter}.title`)}
        message={isSearch ? undefined : t(`note.emptyFilters.${filter}.hint`)}
      >
        <Button kind="secondary" label={t("note.showAll")} onPress={view.showAll} />
      </EmptyState>
    </ScreenScroll>
  );
}
