import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

const SIZE = 148;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 68, fill: "none", strokeWidth: 8 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function Score({ knew, total }: { knew: number; total: number }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const share = knew / total;

  return (
    <Card style={styles.card}>
      <View style={styles.dial}>
        <View aria-hidden style={styles.ring}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...RING} stroke={theme.hairline} />
            {knew > 0 && (
              <Circle
                {...RING}
                stroke={theme.accent}
                strokeLinecap="round"
                strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            )}
          </Svg>
        </View>
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {t("practice.percent", { percent: Math.round(100 * share) })}
        </Text>
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {t("practice.score", { knew, total })}
      </Text>
      <Text tone="muted" centered>
        {knew === total ? t("practice.perfect") : t("practice.toReview", { count: total - knew })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 2, padding: SPACE.wide },
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACE.large,
  },
  // A circle's stroke begins at three o'clock.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
