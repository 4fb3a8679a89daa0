import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDismissKey } from "@/hooks/useDismissKey";
import type { ListReader } from "@/hooks/word-lists/useListPreview";

import { confirm } from "../sheets/confirm";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { goBack, Screen } from "../ui/Screen";
import { ScreenScroll } from "../ui/ScreenScroll";
import { Section } from "../ui/Section";
import { Tray } from "../ui/Tray";
import { RefusalNotice } from "./RefusalNotice";

interface ListInputProps extends ListReader {
  text: string;
  onChangeText: (text: string) => void;
}

/** The first step of an import: a paste or a file. */
export function ListInput({
  text,
  onChangeText,
  refusal,
  isReading,
  readPaste,
  readFile,
}: ListInputProps) {
  const { t } = useTranslation();
  const holdsText = text.trim() !== "";

  async function leave() {
    const mayLeave =
      !holdsText ||
      (await confirm({
        title: t("wordLists.input.discardTitle"),
        message: t("wordLists.input.discardMessage"),
        action: t("wordLists.input.discard"),
        destructive: true,
      }));
    if (mayLeave) {
      goBack();
    }
  }
  useDismissKey(holdsText ? leave : null);

  return (
    <Screen
      avoidsKeyboard
      title={t("wordLists.title")}
      leading={<IconButton icon="back" label={t("common.back")} onPress={leave} />}
    >
      <ScreenScroll>
        <RowGroup>
          <Row
            strong
            icon="import"
            title={t("wordLists.input.chooseFile")}
            detail={t("wordLists.input.fileKinds")}
            value=""
            onPress={readFile}
          />
        </RowGroup>
        <Field
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          label={t("wordLists.input.paste")}
          placeholder={t("wordLists.input.placeholder")}
          value={text}
          onChangeText={onChangeText}
          style={styles.paste}
        />
        <Section title={t("wordLists.input.otherApps")}>
          <RowGroup>
            <Row title="Anki" detail={t("wordLists.input.anki")} />
            <Row title="Quizlet" detail={t("wordLists.input.quizlet")} />
          </RowGroup>
        </Section>
      </ScreenScroll>
      <Tray stacked={refusal !== null}>
        {refusal && <RefusalNotice code={refusal} />}
        <Button
          grow
          busy={isReading}
          label={t("wordLists.preview.title")}
          onPress={() => readPaste({ name: t("wordLists.pastedTitle"), content: text })}
        />
      </Tray>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paste: { height: 220 },
});
