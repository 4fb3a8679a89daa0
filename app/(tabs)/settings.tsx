import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useTabBarHeight } from "@/components/navigation/tabs";
import { AccountSection } from "@/components/settings/AccountSection";
import { LanguageSection } from "@/components/settings/LanguageSection";
import { SpeechSection } from "@/components/settings/SpeechSection";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const tabBarHeight = useTabBarHeight();
  return (
    <Screen tab title={t("tabs.settings")}>
      <ScreenScroll clearance={tabBarHeight}>
        <LanguageSection />
        <SpeechSection />
        <Section title={t("settings.more")}>
          <RowGroup>
            <Row title={t("settings.tutorial")} value="" onPress={() => router.push("/tutorial")} />
            <Row title={t("deleted.title")} value="" onPress={() => router.navigate("/deleted")} />
            <Row title={t("privacy.title")} value="" onPress={() => router.navigate("/privacy")} />
            <Row title={t("credits.title")} value="" onPress={() => router.navigate("/credits")} />
          </RowGroup>
        </Section>
        <AccountSection />
        <Text variant="caption" tone="muted" centered>
          {Constants.expoConfig?.name} {Constants.expoConfig?.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
