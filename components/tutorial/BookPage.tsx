import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { COLORS } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import { usesLatinScript, type StudyLanguage } from "@/domain/languages";
import { printedWords, SAMPLES } from "@/domain/tutorial/lesson";
import { useRoom } from "@/hooks/tutorial/useRoom";
import { ThemeContext } from "@/hooks/useTheme";

import { Label } from "../ui/Section";
import { Text } from "../ui/Text";
import { FocusFrame } from "./FocusFrame";
import { PHOTO } from "./photo-colors";
import { Shade } from "./Shade";

interface BookPageProps {
  lang: StudyLanguage;
  marked: string[];
  /** Hands over each printed word, so that its chip can start from it. */
  onPrint: (term: string, view: View | null) => void;
}

/** An open book on a desk, as a camera sees it. Being a picture, it ignores the text size. */
export function BookPage({ lang, marked, onPrint }: BookPageProps) {
  const { t } = useTranslation();
  const { isCompact } = useRoom();
  const { chapter, title, opening, rest } = SAMPLES[lang];
  const isSpaced = usesLatinScript(lang);
  const print = { lang, allowFontScaling: false };

  return (
    <ThemeContext value={COLORS.light}>
      <View
        accessible
        role="img"
        aria-label={t("tutorial.scan.page", { text: opening })}
        style={styles.desk}
      >
        <View aria-hidden style={[styles.cover, isCompact && styles.closeUp]}>
          <View style={styles.page}>
            {!isCompact && (
              <View style={styles.head}>
                <Label {...print}>{chapter}</Label>
                <Text {...print} variant="heading">
                  {title}
                </Text>
              </View>
            )}
            <View style={[styles.opening, isSpaced && styles.spacedLine]}>
              {printedWords(lang).map(({ printed, term }, place) => (
                <View
                  key={place}
                  collapsable={false}
                  ref={(view) => onPrint(term, view)}
                  style={[isSpaced && styles.spacedWord, marked.includes(term) && styles.marked]}
                >
                  <Text {...print} variant={isCompact ? "detail" : "lead"}>
                    {printed}
                  </Text>
                </View>
              ))}
              <View style={styles.lastLine} />
              <FocusFrame />
            </View>
            <Text
              {...print}
              variant={isCompact ? "detail" : "body"}
              tone="muted"
              style={styles.rest}
            >
              {rest}
            </Text>
            <Shade
              color={PHOTO.shadow}
              depths={[0.05, 0.16, 0.42, 0.17, 0.08, 0.03, 0]}
              style={styles.gutter}
            />
          </View>
        </View>
        <Shade
          color={PHOTO.shadow}
          downward
          depths={[0, 0.08, 0.3, 0.62, 0.84, 0.92]}
          style={styles.foot}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, overflow: "hidden", backgroundColor: PHOTO.desk },
  cover: {
    position: "absolute",
    top: 18,
    right: 12,
    bottom: -SPACE.wide,
    left: -SPACE.medium,
    paddingTop: 5,
    paddingRight: 5,
    borderTopRightRadius: 8,
    backgroundColor: PHOTO.cover,
    transform: [{ rotate: "-1.5deg" }],
  },
  closeUp: { top: -12, right: 4 },
  page: {
    flex: 1,
    gap: 14,
    paddingTop: SPACE.wide,
    paddingRight: 22,
    paddingLeft: 54,
    borderRightWidth: 5,
    borderTopRightRadius: 6,
    borderColor: PHOTO.edges,
    backgroundColor: PHOTO.paper,
  },
  head: { alignItems: "center", marginBottom: SPACE.small },
  opening: { flexDirection: "row", flexWrap: "wrap", rowGap: 2 },
  spacedLine: { justifyContent: "space-between", columnGap: 1, marginHorizontal: -2 },
  spacedWord: { paddingHorizontal: 2 },
  marked: { borderRadius: 5, backgroundColor: PHOTO.marker },
  // Takes up the slack, so that the last line alone is not justified.
  lastLine: { flexGrow: 1 },
  rest: { textAlign: "justify" },
  gutter: { top: 0, bottom: 0, left: 0, width: 66 },
  foot: { right: 0, bottom: 0, left: 0, height: "58%" },
});
