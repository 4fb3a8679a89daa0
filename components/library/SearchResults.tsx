import { useTranslation } from "react-i18next";

import type { Library } from "@/database/library";
import { MOST_MATCHES } from "@/database/search";
import { titleMatches } from "@/domain/search";
import { useWordSearch } from "@/hooks/useLibrary";

import { openWord } from "../note/word-actions";
import { EmptyState } from "../ui/EmptyState";
import { Unloaded } from "../ui/Loading";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { LibraryRows } from "./LibraryRows";
import { joinFacts } from "./summaries";

export function SearchResults({ library, query }: { library: Library; query: string }) {
  const { t } = useTranslation();
  const search = useWordSearch(query);
  const words = search.data ?? [];
  const folders = library.folders.filter((folder) => titleMatches(folder.name, query));
  const notes = library.notes.filter((note) => titleMatches(note.title, query));

  if (folders.length + notes.length + words.length === 0) {
    return search.data ? (
      <EmptyState
        icon="search"
        title={t("library.noMatch", { query })}
        message={t("library.noMatchHint")}
      />
    ) : (
      <Unloaded view={search} />
    );
  }
  return (
    <>
      <LibraryRows title={t("library.folders")} items={folders} />
      <LibraryRows title={t("library.notes")} items={notes} />
      {words.length > 0 && (
        <Section title={t("library.words")}>
          <RowGroup>
            {words.map((word, index) => (
              <Row
                // Keyed by place, so that each keystroke rewrites the rows instead of remaking them.
                key={index}
                strong
                title={word.term}
                lang={word.lang}
                detail={joinFacts(word.reading, word.meaning)}
                value={library.notes.find((note) => note.id === word.noteId)?.title}
                onPress={() => openWord(word.id, [])}
              />
            ))}
          </RowGroup>
          {words.length === MOST_MATCHES && (
            <Text variant="caption" tone="muted" centered>
              {t("library.moreMatches")}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
