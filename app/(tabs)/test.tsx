import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";

export default function TestScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t("tabs.test")}>
      <ScreenScroll />
    </Screen>
  );
}
