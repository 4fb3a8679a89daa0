import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, RefreshControl } from "react-native";

import { exportItem } from "@/components/library/export-item";
import { LibraryContents } from "@/components/library/LibraryContents";
import { SCAN_BUTTON_CLEARANCE, ScanButton } from "@/components/library/ScanButton";
import { SearchResults } from "@/components/library/SearchResults";
import { SyncNotice } from "@/components/library/SyncNotice";
import { useTabBarHeight } from "@/components/navigation/tabs";
import { WaitingScans } from "@/components/scan/WaitingScans";
import { showMenu } from "@/components/sheets/menu";
import { IconButton } from "@/components/ui/IconButton";
import { Unloaded } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";
import { SearchField } from "@/components/ui/SearchField";
import { useLibrary } from "@/hooks/useLibrary";
import { useSyncLine } from "@/hooks/useSyncLine";
import { useTask } from "@/hooks/useTask";
import { wakeWorkers } from "@/store/workspace";

export default function LibraryScreen() {
  const { t } = useTranslation();
  const view = useLibrary();
  const syncLine = useSyncLine();
  const tabBarHeight = useTabBarHeight();
  const [query, setQuery] = useState("");
  const [refresh, isRefreshing] = useTask(wakeWorkers);
  const library = view.data;
  const hasNotes = Boolean(library?.notes.length);
  const isSearching = query.trim() !== "";

  function showLibraryMenu() {
    showMenu(t("tabs.library"), [
      { icon: "import", title: t("library.import"), onPress: () => router.navigate("/import") },
      hasNotes && exportItem("notebook"),
      { icon: "trash", title: t("deleted.title"), onPress: () => router.navigate("/deleted") },
    ]);
  }

  return (
    <Screen
      tab
      title={t("tabs.library")}
      subtitle={syncLine}
      actions={
        <>
          {Platform.OS === "web" && (
            <IconButton icon="refresh" label={t("sync.refresh")} onPress={refresh} />
          )}
          <IconButton icon="more" label={t("library.options")} onPress={showLibraryMenu} />
        </>
      }
    >
      <ScreenScroll
        clearance={tabBarHeight + (hasNotes ? SCAN_BUTTON_CLEARANCE : 0)}
        refreshControl={Platform.select({
          native: <RefreshControl refreshing={isRefreshing} onRefresh={() => void refresh()} />,
        })}
      >
        <SearchField
          variant="lead"
          label={t("library.search")}
          value={query}
          onChangeText={setQuery}
        />
        <SyncNotice />
        {!isSearching && <WaitingScans />}
        {!library && <Unloaded view={view} />}
        {library && isSearching && <SearchResults library={library} query={query} />}
        {library && !isSearching && <LibraryContents library={library} />}
      </ScreenScroll>
      {hasNotes && !isSearching && <ScanButton />}
    </Screen>
  );
}
