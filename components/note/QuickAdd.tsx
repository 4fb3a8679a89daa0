import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";

import { SPACE } from "@/constants/layout";
import { usesLatinScript } from "@/domain/languages";
import type { Note } from "@/domain/records";
import { useNotesWithWordQuery } from "@/store/views/notebook";

import { joinFacts } from "../library/summaries";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { textError } from "../ui/text-error";
import { Tray } from "../ui/Tray";
import { addAndReveal, describePlacement } from "./placing";

interface QuickAddProps {
  note: Note;
  onClose: () => void;
}

/** Type, Enter, next word: the keyboard stays open throughout. */
export function QuickAdd({ note, onClose }: QuickAddProps) {
  const { t } = useTranslation();
  const termInput = useRef<TextInput>(null);
  const [term, setTerm] = useState("");
  const [meaning, setMeaning] = useState("");
  const [last, setLast] = useState({ term: "", outcome: t("quickAdd.hint") });
  const isTyping = term.trim() !== "";
  const termError = textError(t, "term", term);
  const meaningError = textError(t, "meaning", meaning);

  const { currentData: holders = [] } = useNotesWithWordQuery({
    term: isTyping ? term : last.term,
    lang: note.lang,
  });
  const others = holders.filter(({ id }) => id !== note.id).map(({ title }) => title);
  const status = joinFacts(
    isTyping ? holders.length > others.length && t("quickAdd.alreadyHere", { term }) : last.outcome,
    others.length > 0 && t("quickAdd.alsoIn", { notes: others.join(", ") })
  );

  /** Resolves with false when typed text is still in the fields. */
  async function add(): Promise<boolean> {
    termInput.current?.focus();
    if (termError || meaningError) {
      return !isTyping && meaning.trim() === "";
    }
    // The fields empty before the write, or they would swallow the start of the next word.
    setTerm("");
    setMeaning("");
    const result = await addAndReveal(note.id, [{ term, meaning, lang: note.lang }]);
    const added = result?.placed[0];
    const isDuplicate = Boolean(result?.duplicates.length);
    if (added) {
      setLast({ term, outcome: t("quickAdd.added", { term: added.term }) });
    } else if (result) {
      setLast({
        term,
        outcome: isDuplicate
          ? t("quickAdd.alreadyHere", { term })
          : describePlacement("added", result),
      });
    }
    const isSettled = Boolean(added) || (isDuplicate && meaning === "");
    if (!isSettled) {
      setTerm((typed) => typed || term);
      setMeaning((typed) => typed || meaning);
    }
    return isSettled;
  }

  const submitsAndStays = {
    hideLabel: true,
    blurOnSubmit: false,
    autoCapitalize: "none",
    returnKeyType: "next",
    onSubmitEditing: () => void add(),
  } as const;

  return (
    <Tray stacked>
      <View style={styles.line}>
        <Text
          role="status"
          aria-live="polite"
          variant="detail"
          tone="muted"
          numberOfLines={2}
          style={styles.status}
        >
          {status}
        </Text>
        <Button
          kind="quiet"
          label={t("common.done")}
          onPress={async () => (await add()) && onClose()}
        />
      </View>
      <Field
        {...submitsAndStays}
        ref={termInput}
        autoFocus
        autoCorrect={!usesLatinScript(note.lang)}
        lang={note.lang}
        label={t("quickAdd.term")}
        placeholder={t("quickAdd.term")}
        value={term}
        error={isTyping || meaning !== "" ? termError : null}
        onChangeText={setTerm}
        trailing={<IconButton icon="plus" tone="accent" label={t("quickAdd.add")} onPress={add} />}
      />
      <Field
        {...submitsAndStays}
        label={t("quickAdd.meaning")}
        placeholder={t("quickAdd.meaning")}
        value={meaning}
        error={meaningError}
        onChangeText={setMeaning}
      />
    </Tray>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", marginVertical: -6 },
  status: { flex: 1, marginLeft: SPACE.medium },
});
