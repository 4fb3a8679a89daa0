import { useState } from "react";
import { useTranslation } from "react-i18next";

import { updateWord } from "@/database/words";
import { LIMITS } from "@/domain/limits";

import { Button } from "../ui/Button";
import { EditableText } from "./EditableText";
import { EntryLink } from "./EntryLink";
import { EntryPart } from "./EntryPart";
import type { EntryProps } from "./EntryText";
import { Mentions } from "./Mentions";
import { changeEntry, saveEdits } from "./save-edits";
import { TextEditor } from "./TextEditor";

export function Examples({ word, editing, onEdit }: EntryProps) {
  const { t } = useTranslation();
  // While one is edited the list stands still, so that emptying an example does not remove its field.
  const [draft, setDraft] = useState({ examples: word.examples, index: 0 });
  const isEditing = editing === "examples";
  const examples = isEditing ? draft.examples : word.examples;

  function edit(list: string[], index: number) {
    setDraft({ examples: list, index });
    onEdit("examples");
  }

  function save(index: number, text: string) {
    const changed = examples.map((example, position) => (position === index ? text : example));
    setDraft((current) => ({ ...current, examples: changed }));
    return saveEdits(word.id, { examples: changed });
  }

  function remove(index: number) {
    onEdit(null);
    const others = examples.filter((_text, position) => position !== index);
    return changeEntry(t("word.exampleRemoved"), word.id, ["examples"], (transaction) =>
      updateWord(transaction, word.id, { examples: others })
    );
  }

  return (
    <EntryPart title={t("fields.examples")} source={word.fieldSources.examples}>
      {examples.map((text, index) => {
        const label = t("word.example", { number: index + 1 });
        return isEditing && index === draft.index ? (
          <TextEditor
            key={index}
            field="examples"
            label={label}
            lang={word.lang}
            initial={text}
            onSave={(typed) => save(index, typed)}
            onDone={() => onEdit(null)}
          >
            <Button
              kind="quiet"
              icon="trash"
              label={t("word.removeExample")}
              onPress={() => remove(index)}
            />
          </TextEditor>
        ) : (
          text !== "" && (
            <EditableText
              key={index}
              label={label}
              text={text}
              onPress={() => edit(examples, index)}
            >
              <Mentions text={text} word={word} />
            </EditableText>
          )
        );
      })}
      {!isEditing && examples.length < LIMITS.examplesPerWord && (
        <EntryLink
          icon="plus"
          label={t("word.addExample")}
          onPress={() => edit([...examples, ""], examples.length)}
        />
      )}
    </EntryPart>
  );
}
