import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { useOpenSheet } from "@/components/sheets/open-sheet";
import { PageDots } from "@/components/tutorial/PageDots";
import { Pager } from "@/components/tutorial/Pager";
import { TutorialPage } from "@/components/tutorial/TutorialPage";
import { Button } from "@/components/ui/Button";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { Tray } from "@/components/ui/Tray";
import { SPACE } from "@/constants/layout";
import { TUTORIAL_CARDS, type TutorialCard } from "@/domain/tutorial/lesson";
import { useArrowKeys } from "@/hooks/tutorial/useArrowKeys";
import { useLesson } from "@/hooks/tutorial/useLesson";
import { useRoom } from "@/hooks/tutorial/useRoom";
import { useTutorialVisit } from "@/hooks/tutorial/useTutorialVisit";
import { useDismissKey } from "@/hooks/useDismissKey";

export default function TutorialScreen() {
  const { t } = useTranslation();
  const { index, isSignedIn, turnTo, finish } = useTutorialVisit();
  const { isLandscape, isCramped } = useRoom();
  const lesson = useLesson();
  const isCovered = useOpenSheet() !== null;
  const position = useSharedValue(index);
  const [tried, setTried] = useState<Partial<Record<number, true>>>({});
  const isLast = index === TUTORIAL_CARDS.length - 1;

  useDismissKey(index > 0 ? () => turnTo(index - 1) : null);
  useArrowKeys((step) => !isCovered && turnTo(index + step));

  const markTried = (card: TutorialCard) =>
    setTried((earlier) => ({ ...earlier, [TUTORIAL_CARDS.indexOf(card)]: true }));

  const dots = <PageDots index={index} position={position} onTurn={turnTo} />;
  // Next always works, but leaves the accent to the card until the card has been tried.
  const next = (
    <Button
      kind={tried[index] ? "primary" : "secondary"}
      label={isLast ? t(isSignedIn ? "common.done" : "tutorial.finish") : t("tutorial.next")}
      onPress={isLast ? finish : () => turnTo(index + 1)}
      style={isLandscape ? styles.nextInHeader : styles.nextInTray}
    />
  );

  return (
    <Screen
      wide={isLandscape}
      title={isCramped ? "" : "Gleanleaf"}
      leading={
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      }
      actions={
        <View style={styles.actions}>
          {isLandscape && dots}
          <Button kind="quiet" label={t("tutorial.skip")} onPress={finish} />
          {isLandscape && next}
        </View>
      }
    >
      <Pager index={index} position={position} onTurn={turnTo}>
        {TUTORIAL_CARDS.map((card, place) => (
          <TutorialPage
            key={card}
            card={card}
            lesson={lesson}
            isOpen={place === index}
            onTried={markTried}
          />
        ))}
      </Pager>
      {!isLandscape && (
        <Tray>
          {dots}
          {next}
        </Tray>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginLeft: SPACE.small, marginRight: 2 },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACE.small },
  nextInTray: { flexGrow: 1, paddingHorizontal: SPACE.small },
  nextInHeader: { minWidth: 112, marginRight: SPACE.small, paddingHorizontal: SPACE.small },
});
