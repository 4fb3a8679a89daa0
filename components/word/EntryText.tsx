import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Word } from "@/domain/records";

import { Text } from "../ui/Text";
import { EditableText } from "./EditableText";
import { saveEdits } from "./save-edits";
import { TextEditor, type TextEditorProps } from "./TextEditor";

/** One field of an entry is open for editing at a time. */
export interface EntryProps {
  word: Word;
  editing: string | null;
  onEdit: (field: string | null) => void;
}

interface EntryTextProps extends EntryProps, Pick<TextEditorProps, "variant" | "lang"> {
  field: "term" | "reading" | "partOfSpeech" | "meaning" | "sentence" | "memo";
  /** Shown muted while the field is empty. */
  placeholder?: string;
  /** The text as the learner sees it, where that is not how it is stored. */
  shown?: string | null;
  aside?: ReactNode;
  render?: (text: string) => ReactNode;
}

export function EntryText({
  word,
  editing,
  onEdit,
  field,
  placeholder = "",
  shown,
  aside,
  render,
  ...look
}: EntryTextProps) {
  const { t } = useTranslation();
  const label = t(`fields.${field}`);
  const text = shown ?? word[field];

  if (editing === field) {
    return (
      <TextEditor
        {...look}
        field={field}
        label={label}
        initial={text ?? ""}
        onSave={(typed) => saveEdits(word.id, { [field]: typed })}
        onDone={() => onEdit(null)}
      />
    );
  }
  return (
    <EditableText
      label={label}
      text={text ?? placeholder}
      aside={aside}
      onPress={() => onEdit(field)}
    >
      {text === null ? (
        <Text variant="italic" tone="muted">
          {placeholder}
        </Text>
      ) : (
        (render?.(text) ?? <Text {...look}>{text}</Text>)
      )}
    </EditableText>
  );
}
