import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import { updateWord } from "@/database/words";
import { readingLanguage, spokenText } from "@/domain/pronunciation";
import type { useVoice } from "@/hooks/useVoice";

import { Marker } from "../note/Marker";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { EntryText, type EntryProps } from "./EntryText";
import { partOfSpeechLabel } from "./part-of-speech";
import { changeEntry } from "./save-edits";
import { SourceTag } from "./SourceTag";

/** Terms longer than this are set smaller, so that they need not break. */
const SHORT_TERM = 12;

function BaseForm({ id, baseForm }: { id: string; baseForm: string }) {
  const { t } = useTranslation();
  const adopt = () =>
    changeEntry(t("word.termChanged", { term: baseForm }), id, [], (transaction) =>
      updateWord(transaction, id, { term: baseForm })
    );
  return (
    <View style={[styles.line, styles.wrapping]}>
      <Text variant="italic" tone="muted">
        {t("word.formOf", { baseForm })}
      </Text>
      <Chip label={t("word.useBaseForm", { baseForm })} onPress={adopt} />
    </View>
  );
}

/** The top of an entry: the term, how it sounds, and what kind of word it is. */
export function Headword({ speak, ...entry }: EntryProps & { speak: ReturnType<typeof useVoice> }) {
  const { t } = useTranslation();
  const { word, editing } = entry;
  const termVariant = word.term.length > SHORT_TERM ? "title" : "display";

  return (
    <View style={styles.headword}>
      <View style={styles.line}>
        <View style={styles.term}>
          <EntryText
            {...entry}
            field="term"
            variant="title"
            lang={word.lang}
            render={(term) => (
              <Marker on={word.highlighted}>
                <Text variant={termVariant} lang={word.lang}>
                  {term}
                </Text>
              </Marker>
            )}
          />
        </View>
        {editing !== "term" && (
          <IconButton
            icon="speaker"
            tone="accent"
            ground="page"
            label={t("word.speak")}
            disabled={!speak}
            onPress={() => speak?.(spokenText(word))}
          />
        )}
      </View>
      <EntryText
        {...entry}
        field="reading"
        lang={readingLanguage(word)}
        placeholder={t("word.addReading")}
        aside={<SourceTag source={word.fieldSources.reading} />}
      />
      <EntryText
        {...entry}
        field="partOfSpeech"
        variant="italic"
        shown={partOfSpeechLabel(t, word.partOfSpeech)}
        placeholder={t("word.addPartOfSpeech")}
        aside={<SourceTag source={word.fieldSources.partOfSpeech} />}
      />
      {word.baseForm !== null && <BaseForm id={word.id} baseForm={word.baseForm} />}
    </View>
  );
}

const styles = StyleSheet.create({
  headword: { paddingTop: SPACE.small, paddingBottom: 6, paddingHorizontal: SPACE.large },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.medium,
  },
  wrapping: { flexWrap: "wrap" },
  term: { flex: 1 },
});
