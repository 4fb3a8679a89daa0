import { useTranslation } from "react-i18next";

import { CreditSection } from "@/components/settings/CreditSection";
import { FONT_CREDITS } from "@/components/settings/font-credits";
import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";
import { Text } from "@/components/ui/Text";
import { CREDITS } from "@/domain/credits";

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("credits.title")}>
      <ScreenScroll>
        <CreditSection title={t("credits.dictionaries")} credits={CREDITS} />
        <CreditSection title={t("credits.fonts")} credits={FONT_CREDITS} />
        <Text variant="caption" tone="muted" centered>
          {t("credits.changes")}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
