import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";

import { ButtonRow } from "./ButtonRow";
import { Card } from "./Card";

/** The rounded bar of actions at the foot of a screen. `stacked` is for a small form. */
export function Tray({ stacked, children }: { stacked?: boolean; children: ReactNode }) {
  return (
    <Card style={[styles.tray, stacked && styles.stacked]}>
      {stacked ? children : <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tray: {
    gap: SPACE.small,
    marginTop: SPACE.small,
    marginHorizontal: SPACE.large,
    marginBottom: SPACE.medium,
    padding: 10,
    borderRadius: RADIUS.tray,
  },
  stacked: { borderRadius: RADIUS.sheet },
});
