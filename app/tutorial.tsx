import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { useTutorialVisit } from "@/hooks/tutorial/useTutorialVisit";

export default function TutorialScreen() {
  const { t } = useTranslation();
  const { finish } = useTutorialVisit();
  return (
    <Screen
      title="Gleanleaf"
      leading={<Logo size={36} />}
      actions={<Button kind="quiet" label={t("tutorial.skip")} onPress={finish} />}
    >
      {null}
    </Screen>
  );
}
