import { SectionList, type SectionListRef } from "@legendapp/list/section-list";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { SPACE } from "@/constants/layout";
import type { FolderSummary, NoteSummary } from "@/database/library";
import type { WordMatch } from "@/database/search";
import { useTask } from "@/hooks/useTask";
import { wakeWorkers } from "@/store/workspace";

import { CardSegment } from "../ui/CardSegment";
import { KEYBOARD_TAP_PROPS } from "../ui/list-props";
import { Label } from "../ui/Section";
import { LibraryRow, type LibraryItem } from "./LibraryRow";

const SECTION_KEYS = ["folders", "notes", "words"] as const;
/** Between the heights of a section title and a row. */
const ESTIMATED_ITEM_HEIGHT = 56;

interface LibraryItems {
  folders?: FolderSummary[];
  notes?: NoteSummary[];
  words?: WordMatch[];
}

interface LibrarySection {
  key: (typeof SECTION_KEYS)[number];
  data: LibraryItem[];
}

interface LibraryListProps {
  items: LibraryItems;
  header?: ReactElement;
  /** Fills the space below the last row. */
  footer?: ReactElement;
  /** The height of the controls that overlay the bottom of the list. */
  bottomInset?: number;
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
}

/** A virtualised list with one titled card for each non-empty array in `items`. */
export function LibraryList({
  items,
  header,
  footer,
  bottomInset = 0,
  scrollResetKey,
}: LibraryListProps) {
  const { t } = useTranslation();
  const listRef = useRef<SectionListRef>(null);
  const [startSync, isSyncing] = useTask(wakeWorkers);
  const sections = SECTION_KEYS.map((key): LibrarySection => ({ key, data: items[key] ?? [] }));
  const nativeProps = {
    keyboardDismissMode: "on-drag",
    refreshing: isSyncing,
    onRefresh: () => void startSync(),
  } as const;

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <SectionList<LibraryItem, LibrarySection>
      ref={listRef}
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={({ section }) => (
        <Label role="heading" aria-level={2} style={styles.sectionTitle}>
          {t(`library.${section.key}`)}
        </Label>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} rowCount={section.data.length}>
          <LibraryRow item={item} />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.column}
      recycleItems
      estimatedItemSize={ESTIMATED_ITEM_HEIGHT}
      stickySectionHeadersEnabled={false}
      {...KEYBOARD_TAP_PROPS}
      {...(Platform.OS !== "web" && nativeProps)}
      style={styles.list}
      contentContainerStyle={[
        styles.column,
        styles.content,
        { paddingBottom: SPACE.large + bottomInset },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // On the web these style plain elements: `display` is block, and `paddingHorizontal` is ignored.
  column: { display: "flex", flexDirection: "column", flexGrow: 1 },
  content: { paddingLeft: SPACE.large, paddingRight: SPACE.large },
  sectionTitle: { paddingTop: 20, paddingBottom: SPACE.small, paddingLeft: SPACE.tiny },
});
