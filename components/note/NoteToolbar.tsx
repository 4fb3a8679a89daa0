import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import {
  filterWords,
  HIDE_MODES,
  WORD_FILTERS,
  WORD_SORTS,
  type WordFilter,
} from "@/domain/note-view";
import type { WordSummary } from "@/domain/word-summary";
import type { NoteViewControls } from "@/hooks/useNoteView";

import { choose, type Choice } from "../sheets/menu";
import { Chip, type ChipProps } from "../ui/Chip";
import { SearchField } from "../ui/SearchField";

interface ChoiceChipProps<Value> extends Pick<ChipProps, "icon" | "label" | "active"> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceChip<Value>({ title, choices, value, onChange, ...chip }: ChoiceChipProps<Value>) {
  const { t } = useTranslation();
  return (
    <Chip
      {...chip}
      aria-label={
        chip.label === title ? title : t("common.labelled", { label: title, text: chip.label })
      }
      onPress={async () => onChange((await choose(title, choices, value)) ?? value)}
    />
  );
}

export function NoteToolbar({ words, view }: { words: WordSummary[]; view: NoteViewControls }) {
  const { t } = useTranslation();
  const { filter, sort, query } = view.arrangement;
  const countOf = (value: WordFilter) => filterWords(words, value).length;

  return (
    <View>
      {view.isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t("note.search")}
            value={query}
            onChangeText={view.setQuery}
          />
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <ChoiceChip
          icon={view.hide === "off" ? "eye" : "eyeClosed"}
          title={t("note.hide")}
          label={view.hide === "off" ? t("note.hide") : t(`note.hidden.${view.hide}`)}
          active={view.hide !== "off"}
          choices={HIDE_MODES.map((value) => ({ value, title: t(`note.hideModes.${value}`) }))}
          value={view.hide}
          onChange={view.setHide}
        />
        <ChoiceChip
          icon="filter"
          title={t("note.filter")}
          label={`${t(`note.filters.${filter}`)} · ${countOf(filter)}`}
          active={filter !== "all"}
          choices={WORD_FILTERS.map((value) => ({
            value,
            title: t(`note.filters.${value}`),
            detail: t("counts.words", { count: countOf(value) }),
          }))}
          value={filter}
          onChange={view.setFilter}
        />
        <ChoiceChip
          icon="sort"
          title={t("note.sort")}
          label={t(`note.sorts.${sort}`)}
          choices={WORD_SORTS.map((value) => ({ value, title: t(`note.sorts.${value}`) }))}
          value={sort}
          onChange={view.setSort}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.large, marginBottom: SPACE.tiny },
  chips: { gap: SPACE.small, paddingHorizontal: SPACE.large },
});
