import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTask } from "@/hooks/useTask";

import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { textError } from "../ui/text-error";
import { Sheet } from "./Sheet";

interface NameSheetProps {
  title: string;
  field: "name" | "title";
  initial?: string;
  action: string;
  /** Closes the sheet when it has saved, so that a failed write keeps what was typed. */
  onSubmit: (text: string) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a folder's name or a note's title. */
export function NameSheet({
  title,
  field,
  initial = "",
  action,
  onSubmit,
  onClose,
  children,
}: NameSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = textError(t, field, text);
  const [submit] = useTask(async () => {
    setWasSubmitted(true);
    if (!error) {
      await onSubmit(text);
    }
  });

  return (
    <Sheet title={title} holdsInput={text !== initial} onClose={onClose}>
      <Field
        autoFocus
        selectTextOnFocus={text === initial}
        label={t(`fields.${field}`)}
        value={text}
        error={wasSubmitted || text.trim() !== "" ? error : null}
        returnKeyType="done"
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={() => void submit()}
      />
      {children}
      <Button label={action} onPress={submit} />
    </Sheet>
  );
}
