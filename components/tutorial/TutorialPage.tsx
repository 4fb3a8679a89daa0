import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TutorialCard } from "@/domain/tutorial/lesson";
import { useHasLasted } from "@/hooks/useHasLasted";

import { cardName } from "./card-name";
import type { CardProps } from "./CardFrame";
import { HideCard } from "./HideCard";
import { NotesCard } from "./NotesCard";
import { ScanCard } from "./ScanCard";
import { TestCard } from "./TestCard";

const CARDS = { scan: ScanCard, notes: NotesCard, hide: HideCard, test: TestCard };

/** The first thing on screen does not wait for the three cards that are out of sight. */
const HEAD_START = 100;

interface TutorialPageProps extends Omit<CardProps, "onTried"> {
  card: TutorialCard;
  onTried: (card: TutorialCard) => void;
}

/** One card in the pager. Unless it is open, neither a keyboard nor a screen reader reaches it. */
export function TutorialPage({ card, lesson, isOpen, onTried }: TutorialPageProps) {
  const { t } = useTranslation();
  const Content = CARDS[card];
  const isDrawn = useHasLasted(HEAD_START) || isOpen;

  return (
    <View
      role="tabpanel"
      aria-label={cardName(t, card)}
      aria-hidden={!isOpen}
      inert={!isOpen}
      collapsable={false}
      style={styles.page}
    >
      {isDrawn && (
        // Another language starts each card afresh, but for the one where it is being chosen.
        <Content
          key={card === "scan" ? card : lesson.studyLang}
          lesson={lesson}
          isOpen={isOpen}
          onTried={() => onTried(card)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
