import { useState } from "react";
import { useTranslation } from "react-i18next";

import { emailRule } from "@/domain/account";
import { useAttempt } from "@/hooks/useAttempt";
import { sendCode } from "@/store/sign-in";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Text } from "../ui/Text";
import { problemOf } from "./problems";

interface EmailStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onSent: (email: string) => void;
}

export function EmailStep({ text, onChangeText, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const [isMalformed, setIsMalformed] = useState(false);
  const sending = useAttempt(async () => {
    const { value: email, error } = emailRule.validate(text);
    setIsMalformed(Boolean(error));
    if (!error) {
      await sendCode(email);
      onSent(email);
    }
  });
  const problem = problemOf(t, sending.error);

  function edit(next: string) {
    setIsMalformed(false);
    sending.clear();
    onChangeText(next);
  }

  return (
    <Card padded>
      <Field
        label={t("signIn.email")}
        placeholder="name@example.com"
        value={text}
        error={isMalformed ? t("signIn.malformedEmail") : problem?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        blurOnSubmit={false}
        onChangeText={edit}
        onSubmitEditing={() => void sending.run()}
      />
      <Button
        label={problem?.cure === "retry" ? t("common.tryAgain") : t("signIn.getCode")}
        busy={sending.isBusy}
        onPress={sending.run}
      />
      <Text variant="caption" tone="muted" centered>
        {t("signIn.emailHint")}
      </Text>
    </Card>
  );
}
