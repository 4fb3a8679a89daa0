import type { TFunction } from "i18next";

import { TUTORIAL_CARDS, type TutorialCard } from "@/domain/tutorial/lesson";

/** "Card 2 of 4", and its headline. */
export function cardName(t: TFunction, card: TutorialCard): string {
  const pagination = { position: TUTORIAL_CARDS.indexOf(card) + 1, total: TUTORIAL_CARDS.length };
  return t("common.labelled", {
    label: t("practice.position", pagination),
    text: t(`tutorial.${card}.title`),
  });
}
