import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { TrackedWord } from "@/domain/enrichment";
import type { Note } from "@/domain/records";
import { useNeighbours } from "@/hooks/useNeighbours";

import { copyToAnotherNote, moveToAnotherNote } from "../note/placing";
import { StarButton } from "../note/StarButton";
import { removeWords, toggleHighlight } from "../note/word-actions";
import { showMenu } from "../sheets/menu";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { goBack, Screen } from "../ui/Screen";
import { Tip } from "../ui/Tip";
import { Tray } from "../ui/Tray";
import { WordEntry } from "./WordEntry";

export function OpenWord({ word, note }: { word: TrackedWord; note: Note }) {
  const { t } = useTranslation();
  const place = useNeighbours(word);

  function deleteWord() {
    // Navigating first keeps the "missing word" state out of the back animation.
    goBack();
    return removeWords([word]);
  }

  function showWordMenu() {
    showMenu(word.term, [
      { icon: "move", title: t("placing.moveTo"), onPress: () => moveToAnotherNote(note, [word]) },
      { icon: "copy", title: t("placing.copyTo"), onPress: () => copyToAnotherNote(note, [word]) },
      {
        icon: "trash",
        tone: "danger",
        title: t("word.delete"),
        onPress: deleteWord,
      },
    ]);
  }

  return (
    <Screen
      title={note.title}
      subtitle={place ? t("word.position", place) : t(`languages.${word.lang}`)}
      actions={
        <>
          <StarButton
            term={word.term}
            highlighted={word.highlighted}
            onPress={() => toggleHighlight(word)}
          />
          <IconButton icon="more" label={t("word.options")} onPress={showWordMenu} />
        </>
      }
    >
      <WordEntry key={word.id} word={word} />
      <Tip inset names={["edit"]} />
      {place && place.total > 1 && (
        <Tray>
          {(["previous", "next"] as const).map((direction) => {
            const id = place[`${direction}Id`];
            return (
              <Button
                key={direction}
                grow
                kind="secondary"
                icon={direction}
                iconLast={direction === "next"}
                label={t(`word.${direction}`)}
                disabled={!id}
                onPress={() => router.setParams({ id })}
              />
            );
          })}
        </Tray>
      )}
    </Screen>
  );
}
