import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { exportItem } from "@/components/library/export-item";
import { LibraryContents } from "@/components/library/LibraryContents";
import { showMenu } from "@/components/sheets/menu";
import { IconButton } from "@/components/ui/IconButton";
import { Unloaded } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SPACE } from "@/constants/layout";
import { useLibrary } from "@/hooks/useLibrary";
import { useSyncLine } from "@/hooks/useSyncLine";
import { wakeWorkers } from "@/store/workspace";

export default function LibraryScreen() {
  const { t } = useTranslation();
  const view = useLibrary();
  const syncLine = useSyncLine();
  const [query, setQuery] = useState("");
  const library = view.data;
  const hasNotes = Boolean(library?.notes.length);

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
      avoidsKeyboard
      title={t("tabs.library")}
      subtitle={syncLine}
      actions={
        <>
          {Platform.OS === "web" && (
            <IconButton icon="refresh" label={t("sync.refresh")} onPress={wakeWorkers} />
          )}
          <IconButton icon="more" label={t("library.options")} onPress={showLibraryMenu} />
        </>
      }
    >
      <View style={styles.search}>
        <SearchField
          variant="lead"
          label={t("library.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {library ? <LibraryContents library={library} query={query} /> : <Unloaded view={view} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: SPACE.small, paddingHorizontal: SPACE.large },
});
