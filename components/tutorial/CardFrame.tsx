import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SPACE } from "@/constants/layout";
import type { TutorialCard } from "@/domain/tutorial/lesson";
import type { Lesson } from "@/hooks/tutorial/useLesson";
import { useRoom } from "@/hooks/tutorial/useRoom";
import { useTheme } from "@/hooks/useTheme";

import { Text } from "../ui/Text";
import { Hint } from "./Hint";
import { Shade } from "./Shade";

/** What each of the four cards is given. */
export interface CardProps {
  lesson: Lesson;
  isOpen: boolean;
  /** The learner has done the thing that the card teaches. */
  onTried: () => void;
}

interface CardFrameProps {
  card: TutorialCard;
  hint: string;
  isPraise: boolean;
  /** Goes with the headline, which in landscape has a column of its own. */
  aside?: ReactNode;
  /** Brings the foot of the card into view, for when the next thing to touch is there. */
  showsFoot?: boolean;
  children: ReactNode;
}

/** A headline, one sentence and a hint around a working piece of the app. */
export function CardFrame({ card, hint, isPraise, aside, showsFoot, children }: CardFrameProps) {
  const { t } = useTranslation();
  const { isLandscape, isCompact, isCramped } = useRoom();
  const theme = useTheme();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    if (showsFoot && !isCramped) {
      scroller.current?.scrollToEnd({ animated });
    } else if (!showsFoot && isLandscape) {
      scroller.current?.scrollTo({ y: 0, animated });
    }
  }, [animated, isCramped, isLandscape, showsFoot]);

  const hintLine = <Hint text={hint} isPraise={isPraise} />;
  const pinsHint = !isLandscape && !isCramped;
  const compactHeadline = isLandscape ? "title" : "heading";
  const introduction = (
    <>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant={isCompact ? compactHeadline : "display"}>
          {t(`tutorial.${card}.title`)}
        </Text>
        <Text variant={isCompact ? "detail" : "body"} tone="muted">
          {t(`tutorial.${card}.sentence`)}
        </Text>
      </View>
      {!pinsHint && hintLine}
      {aside}
    </>
  );
  const content = [styles.content, isCompact && styles.compact, isLandscape && styles.belowNext];

  return (
    <View style={[styles.frame, isLandscape && styles.columns]}>
      {isLandscape && (
        <ScrollView style={[styles.scroller, styles.side]} contentContainerStyle={content}>
          {introduction}
        </ScrollView>
      )}
      <ScrollView ref={scroller} style={styles.scroller} contentContainerStyle={content}>
        {!isLandscape && introduction}
        {children}
      </ScrollView>
      {pinsHint && (
        <View style={styles.pinned}>
          <Shade downward color={theme.page} depths={[0, 1]} style={styles.fade} />
          {hintLine}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  columns: { flexDirection: "row" },
  // A browser would otherwise claim a sideways touch inside a scroller before the pager sees it.
  scroller: { flex: 1, ...Platform.select({ web: { touchAction: "pan-y" } }) },
  side: { maxWidth: "48%", marginRight: -SPACE.large },
  content: {
    flexGrow: 1,
    gap: SPACE.medium,
    paddingTop: SPACE.small,
    paddingBottom: SPACE.medium,
    paddingHorizontal: SPACE.large,
  },
  compact: { gap: SPACE.small, paddingTop: 0 },
  belowNext: { paddingTop: SPACE.small },
  words: { gap: 2, paddingHorizontal: SPACE.tiny, paddingBottom: SPACE.tiny },
  pinned: { alignItems: "center", paddingHorizontal: SPACE.medium },
  fade: { top: -SPACE.medium, right: 0, left: 0, height: SPACE.medium },
});
