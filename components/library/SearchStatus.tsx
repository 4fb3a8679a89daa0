import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/layout";
import { MOST_MATCHES } from "@/database/search";
import type { LibrarySearch } from "@/hooks/useLibrarySearch";

import { EmptyState } from "../ui/EmptyState";
import { Unloaded } from "../ui/Loading";
import { Text } from "../ui/Text";

/** Reports a search whose result is truncated, loading, failed or empty. */
export function SearchStatus({ search }: { search: LibrarySearch }) {
  const { t } = useTranslation();
  const { query, matches, wordSearch } = search;

  if (matches.words.length === MOST_MATCHES) {
    return (
      <Text variant="caption" tone="muted" centered style={styles.caption}>
        {t("library.moreMatches")}
      </Text>
    );
  }
  if (Object.values(matches).some((items) => items.length > 0)) {
    return null;
  }
  if (!wordSearch.data) {
    return <Unloaded view={wordSearch} />;
  }
  return (
    <EmptyState
      icon="search"
      title={t("library.noMatch", { query })}
      message={t("library.noMatchHint")}
    />
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: SPACE.small },
});
