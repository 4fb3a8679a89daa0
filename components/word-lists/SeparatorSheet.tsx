import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../sheets/Sheet";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";

/** Asks for a separator that has no name, such as the custom one of a Quizlet export. */
export function SeparatorSheet({ onClose }: { onClose: (separator?: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  return (
    <Sheet title={t("wordLists.format.separator")} holdsInput={text !== ""} onClose={onClose}>
      <Field
        autoFocus
        hideLabel
        autoCapitalize="none"
        autoCorrect={false}
        label={t("wordLists.format.separator")}
        value={text}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => onClose(text)}
      />
      <Button label={t("wordLists.format.apply")} onPress={() => onClose(text)} />
    </Sheet>
  );
}
