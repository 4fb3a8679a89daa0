import { NativeTabs } from "expo-router/unstable-native-tabs";
import { useTranslation } from "react-i18next";

import { useTheme } from "@/hooks/useTheme";

import { TABS } from "./tabs";

export function AppTabs() {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <NativeTabs
      tintColor={theme.accent}
      backgroundColor={theme.card}
      indicatorColor={theme.page}
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ route, label, symbol, material }) => (
        <NativeTabs.Trigger key={route} name={route}>
          <NativeTabs.Trigger.Icon sf={symbol} md={material} />
          <NativeTabs.Trigger.Label>{t(label)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
