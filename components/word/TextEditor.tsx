import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TypeVariant } from "@/constants/type";
import type { TextField } from "@/domain/limits";
import { isMultiline } from "@/domain/text";
import { showToast } from "@/services/device/toast";

import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Field } from "../ui/Field";
import { textError } from "../ui/text-error";

export interface TextEditorProps {
  field: TextField;
  label: string;
  initial: string;
  variant?: TypeVariant;
  lang?: string;
  /** Resolves with why the text was refused, or with null once it is saved. */
  onSave: (text: string) => Promise<string | null>;
  onDone: () => void;
  /** More buttons, beside Done. */
  children?: ReactNode;
}

/**
 * A field being edited in place. Its text is its own from the moment it opens, so nothing that
 * arrives meanwhile disturbs typing. Each change is saved at once, except to a term: a half-typed
 * term could clash with another word, and would have the entry refilled.
 */
export function TextEditor({
  field,
  label,
  initial,
  variant,
  lang,
  onSave,
  onDone,
  children,
}: TextEditorProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [caret, setCaret] = useState<number | null>(initial.length);
  const lastSave = useRef({ text: initial, outcome: Promise.resolve<string | null>(null) });
  const isTerm = field === "term";

  async function save(next: string): Promise<string | null> {
    if (next !== lastSave.current.text || refusal !== null) {
      const problem = textError(t, field, next);
      lastSave.current = { text: next, outcome: problem ? Promise.resolve(problem) : onSave(next) };
    }
    const attempt = lastSave.current;
    const reason = await attempt.outcome;
    if (attempt === lastSave.current) {
      setRefusal(reason);
    }
    return reason;
  }

  const finish = async () => (await save(text)) === null && onDone();

  const leave = useEffectEvent(async () => {
    const reason = await save(text);
    if (reason !== null) {
      showToast(t("word.notSaved", { reason }));
    }
  });
  useEffect(() => () => void leave(), []);

  function change(next: string) {
    setText(next);
    setRefusal(null);
    setCaret(null);
    if (!isTerm) {
      void save(next);
    }
  }

  return (
    <View style={styles.editor}>
      <Field
        autoFocus
        hideLabel
        label={label}
        variant={variant}
        lang={lang}
        value={text}
        error={textError(t, field, text) ?? refusal}
        multiline={isMultiline(field)}
        scrollEnabled={!isMultiline(field)}
        autoCapitalize={isMultiline(field) && field !== "meaning" ? "sentences" : "none"}
        blurOnSubmit={false}
        returnKeyType={isMultiline(field) ? undefined : "done"}
        // The caret starts after the text, and is the learner's from its first move.
        selection={caret === null ? undefined : { start: caret, end: caret }}
        onSelectionChange={() => setCaret(null)}
        onChangeText={change}
        onBlur={() => void save(text)}
        onSubmitEditing={isMultiline(field) ? undefined : () => void finish()}
      />
      <ButtonRow style={styles.buttons}>
        {children}
        <Button kind="quiet" icon="check" label={t("common.done")} onPress={finish} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { marginHorizontal: -6, paddingTop: 4 },
  buttons: { justifyContent: "flex-end" },
});
