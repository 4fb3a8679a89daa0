import type { TFunction } from "i18next";

import { isPartOfSpeech } from "@/domain/parts-of-speech";

export function partOfSpeechLabel(t: TFunction, stored: string | null): string | null {
  return stored !== null && isPartOfSpeech(stored) ? t(`partsOfSpeech.${stored}`) : stored;
}
