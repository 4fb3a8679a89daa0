import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { codeRule, SIGN_IN_CODE } from "@/domain/account";
import { useAttempt } from "@/hooks/useAttempt";
import { useDismissKey } from "@/hooks/useDismissKey";
import { useAppDispatch } from "@/hooks/useStore";
import { sendCode, signInWithCode, type AwaitedCode } from "@/store/sign-in";

import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { problemOf } from "./problems";

export function CodeStep({ awaited, onLeave }: { awaited: AwaitedCode; onLeave: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [remark, setRemark] = useState<"malformed" | "resent" | null>(null);
  useDismissKey(onLeave);

  const verifying = useAttempt(async (typed: string) => {
    const { value: code, error } = codeRule.validate(typed);
    setRemark(error ? "malformed" : null);
    if (!error) {
      await dispatch(signInWithCode(awaited, code));
    }
  });
  const resending = useAttempt(async () => {
    setRemark(null);
    await sendCode(awaited.email);
    verifying.clear();
    setText("");
    setRemark("resent");
    field.current?.focus();
  });
  const problem = problemOf(t, verifying.error);
  const resendProblem = problemOf(t, resending.error);
  const resend = { label: t("signIn.resend"), busy: resending.isBusy, onPress: resending.run };

  function edit(next: string) {
    setText(next);
    setRemark(null);
    verifying.clear();
    if (!codeRule.validate(next).error) {
      void verifying.run(next);
    }
  }

  return (
    <>
      <Card padded>
        <Field
          ref={field}
          autoFocus
          selectTextOnFocus
          variant="title"
          label={t("signIn.code")}
          value={text}
          error={remark === "malformed" ? t("signIn.malformedCode") : problem?.message}
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="done"
          blurOnSubmit={false}
          onChangeText={edit}
          onSubmitEditing={() => void verifying.run(text)}
          style={styles.code}
        />
        {problem?.cure === "newCode" ? (
          <Button {...resend} />
        ) : (
          <Button
            label={problem?.cure === "retry" ? t("common.tryAgain") : t("signIn.submit")}
            busy={verifying.isBusy}
            onPress={() => verifying.run(text)}
          />
        )}
        <Text variant="caption" tone="muted" centered>
          {t("signIn.codeHint", { minutes: SIGN_IN_CODE.minutes })}
        </Text>
      </Card>
      {remark === "resent" && <Notice icon="check" message={t("signIn.resent")} />}
      {resendProblem && <Notice message={resendProblem.message} />}
      <ButtonRow style={styles.others}>
        {problem?.cure !== "newCode" && <Button kind="quiet" {...resend} />}
        <Button kind="quiet" label={t("signIn.changeEmail")} onPress={onLeave} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: "center", letterSpacing: 8 },
  others: { justifyContent: "center", rowGap: 0 },
});
