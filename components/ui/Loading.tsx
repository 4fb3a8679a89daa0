import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import { useHasLasted } from "@/hooks/useHasLasted";
import { useTheme } from "@/hooks/useTheme";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Text } from "./Text";

/** Most loads end sooner than this, and should not flash a spinner. */
const SPINNER_DELAY = 250;

export function Loading({ message }: { message?: string }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isSlow = useHasLasted(SPINNER_DELAY);
  return (
    <View style={styles.loading}>
      {isSlow && (
        <ActivityIndicator aria-label={t("common.loading")} size="large" color={theme.accent} />
      )}
      {isSlow && Boolean(message) && (
        <Text role="status" tone="muted" centered>
          {message}
        </Text>
      )}
    </View>
  );
}

/** Stands in for a view that has no data yet: a spinner, or the failure with a way to retry. */
export function Unloaded({ view }: { view: { isError: boolean; refetch: () => unknown } }) {
  const { t } = useTranslation();
  if (!view.isError) {
    return <Loading />;
  }
  return (
    <EmptyState icon="alert" title={t("errors.loadFailed")} message={t("errors.dataIsSafe")}>
      <Button label={t("common.tryAgain")} onPress={view.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.large,
    padding: SPACE.wide,
  },
});
