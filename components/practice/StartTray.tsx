import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/layout";

import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { Tray } from "../ui/Tray";

export function StartTray({ cardCount, onStart }: { cardCount: number; onStart: () => unknown }) {
  const { t } = useTranslation();
  const isEmpty = cardCount === 0;
  return (
    <Tray>
      <Text role="status" aria-live="polite" tone={isEmpty ? "danger" : "ink"} style={styles.count}>
        {isEmpty ? t("practice.noMatch") : t("practice.cards", { count: cardCount })}
      </Text>
      <Button
        label={t("practice.start")}
        disabled={isEmpty}
        onPress={onStart}
        style={styles.start}
      />
    </Tray>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, paddingLeft: SPACE.medium },
  start: { minWidth: "45%" },
});
