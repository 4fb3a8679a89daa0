import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import type { useSocialSignIn } from "@/hooks/useSocialSignIn";

import { Button } from "../ui/Button";
import { Hairline } from "../ui/Hairline";
import { Text } from "../ui/Text";
import { problemOf } from "./problems";

export function ProviderButtons({ providers, start, error }: ReturnType<typeof useSocialSignIn>) {
  const { t } = useTranslation();
  const problem = problemOf(t, error);
  return (
    <View style={styles.buttons}>
      {providers.length > 0 && (
        <View style={styles.divider}>
          <View style={styles.rule}>
            <Hairline />
          </View>
          <Text variant="italic" tone="muted">
            {t("signIn.or")}
          </Text>
          <View style={styles.rule}>
            <Hairline />
          </View>
        </View>
      )}
      {problem && (
        <Text role="alert" variant="detail" tone="danger" centered>
          {problem.message}
        </Text>
      )}
      {providers.map((provider) => (
        <Button
          key={provider}
          kind="secondary"
          icon={provider}
          label={t(`signIn.providers.${provider}`)}
          onPress={() => start(provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, gap: SPACE.small },
  divider: { flexDirection: "row", alignItems: "center", marginBottom: SPACE.medium },
  rule: { flex: 1 },
});
