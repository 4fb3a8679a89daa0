import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import type { Library } from "@/database/library";
import { useLibrarySearch } from "@/hooks/useLibrarySearch";

import { useTabBarHeight } from "../navigation/tabs";
import { WaitingScans } from "../scan/WaitingScans";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { EmptyLibrary } from "./EmptyLibrary";
import { askForNewFolder } from "./folder-actions";
import { LibraryList } from "./LibraryList";
import { createAndOpenNote } from "./note-actions";
import { SCAN_BUTTON_CLEARANCE, ScanButton } from "./ScanButton";
import { SearchStatus } from "./SearchStatus";
import { SyncNotice } from "./SyncNotice";

function LibraryHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SyncNotice />
      <WaitingScans />
      <ButtonRow>
        <Button
          grow
          kind="secondary"
          icon="folder"
          label={t("library.newFolder")}
          onPress={askForNewFolder}
        />
        <Button
          grow
          kind="secondary"
          icon="plus"
          label={t("library.newNote")}
          onPress={createAndOpenNote}
        />
      </ButtonRow>
    </View>
  );
}

/** Lists the folders and unfiled notes, or the search results when `query` is not blank. */
export function LibraryContents({ library, query }: { library: Library; query: string }) {
  const tabBarHeight = useTabBarHeight();
  const search = useLibrarySearch(library, query);
  const { folders, notes } = library;
  const { isSearching } = search;
  const hasScanButton = notes.length > 0 && !isSearching;

  const searchProps = { items: search.matches, footer: <SearchStatus search={search} /> };
  const browseProps = {
    items: { folders, notes: notes.filter((note) => note.folderId === null) },
    header: <LibraryHeader />,
    footer: notes.length === 0 ? <EmptyLibrary /> : undefined,
  };

  return (
    <>
      <LibraryList
        {...(isSearching ? searchProps : browseProps)}
        scrollResetKey={query}
        bottomInset={tabBarHeight + (hasScanButton ? SCAN_BUTTON_CLEARANCE : 0)}
      />
      {hasScanButton && <ScanButton />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: SPACE.small },
});
