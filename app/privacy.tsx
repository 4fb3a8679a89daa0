import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { LIMITS } from "@/domain/limits";

const TOPICS = ["summary", "account", "notebook", "photos", "words", "outside", "leaving"] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      {/* It holds no control, so it takes focus itself for the keyboard to scroll it. */}
      <ScreenScroll tabIndex={0}>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`privacy.${topic}.title`)}>
            <Card padded>
              <Text>{t(`privacy.${topic}.text`, { days: LIMITS.daysInRecentlyDeleted })}</Text>
            </Card>
          </Section>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
