import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";
import { setScanSelection } from "@/database/scans";
import { LIMITS } from "@/domain/limits";
import type { Scan, ScanReview } from "@/domain/scan-review";
import { writeNotebook } from "@/store/workspace";

import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { ScreenScroll } from "../ui/ScreenScroll";
import { ReviewTray } from "./ReviewTray";
import { retake } from "./scan-actions";
import { ScanPhoto } from "./ScanPhoto";
import { WordChips } from "./WordChips";

export function Review({ scan, review }: { scan: Scan; review: ScanReview }) {
  const { t } = useTranslation();
  // Held here too, so that quick taps build on each other without waiting for the database.
  const [selected, setSelected] = useState(review.selected);
  const words = review.tokens.map(({ text }) => text);

  function select(next: string[]) {
    setSelected(next);
    void writeNotebook((transaction) => setScanSelection(transaction, scan.id, next));
  }

  return (
    <>
      <ScreenScroll>
        <View style={styles.content}>
          <ScanPhoto scanId={scan.id} />
          {review.hardToRead && (
            <Notice
              message={t("scan.hardToRead")}
              action={<Button kind="quiet" label={t("scan.retake")} onPress={() => retake(scan)} />}
            />
          )}
          {review.dropped > 0 && (
            <Notice
              message={t("scan.dropped", { count: review.dropped, limit: LIMITS.wordsPerScan })}
            />
          )}
          <View>
            <View style={styles.shortcuts}>
              <Button kind="quiet" label={t("common.selectAll")} onPress={() => select(words)} />
              <Button kind="quiet" label={t("common.selectNone")} onPress={() => select([])} />
            </View>
            <WordChips
              label={t("scan.words")}
              words={words}
              lang={review.lang}
              selected={selected}
              onChange={select}
            />
          </View>
        </View>
      </ScreenScroll>
      <ReviewTray scan={scan} review={{ ...review, selected }} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.small },
  shortcuts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -SPACE.small,
  },
});
