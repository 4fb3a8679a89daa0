import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import type { SkippedRow } from "@/domain/word-lists/entries";
import type { ListPreview } from "@/services/word-lists/preview";

import { openSheet } from "../sheets/open-sheet";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { SkippedSheet } from "./SkippedSheet";

interface TallyProps {
  label: string;
  total: number;
  tone: ColorName;
  /** The rows behind the number, which a tap lists. */
  rows?: SkippedRow[];
}

function Tally({ label, total, tone, rows = [] }: TallyProps) {
  const { t, i18n } = useTranslation();
  const name = t("wordLists.preview.tally", { label, total });
  const content = (
    <>
      <Text variant="title" tone={total > 0 ? tone : "muted"}>
        {total.toLocaleString(i18n.language)}
      </Text>
      <View style={styles.label}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        {rows.length > 0 && <Icon name="next" tone="muted" size={14} />}
      </View>
    </>
  );
  const showRows = () =>
    openSheet((close) => <SkippedSheet title={name} rows={rows} onClose={close} />);
  return rows.length > 0 ? (
    <Touchable aria-label={name} onPress={showRows} style={styles.tally}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={styles.tally}>
      {content}
    </View>
  );
}

export function Tallies({ preview: { plan, duplicates, unusable } }: { preview: ListPreview }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Tally label={t("wordLists.preview.new")} total={plan.wordCount} tone="accent" />
      <Tally
        label={t("wordLists.preview.duplicates")}
        total={duplicates.length}
        tone="ink"
        rows={duplicates}
      />
      <Tally
        label={t("wordLists.preview.unusable")}
        total={unusable.length}
        tone="danger"
        rows={unusable}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap" },
  tally: {
    flexGrow: 1,
    minWidth: "33%",
    alignItems: "center",
    paddingVertical: 14,
    outlineOffset: -3,
  },
  label: { flexDirection: "row", alignItems: "center" },
});
