import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useStore";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Loading } from "../ui/Loading";
import { startTypingInNewNote } from "./note-actions";

export function EmptyLibrary() {
  const { t } = useTranslation();
  const isFetching = useAppSelector(
    ({ activity: { sync } }) => !sync.hasPulled && sync.state === "syncing"
  );
  if (isFetching) {
    return <Loading message={t("library.fetching")} />;
  }
  return (
    <EmptyState title={t("library.empty")}>
      <Button
        grow
        icon="camera"
        label={t("library.scanPage")}
        onPress={() => router.navigate("/scan")}
      />
      <Button
        grow
        kind="secondary"
        icon="edit"
        label={t("library.addWord")}
        onPress={startTypingInNewNote}
      />
    </EmptyState>
  );
}
