import { StyleSheet, View, type ViewProps } from "react-native";

import { Card } from "./Card";
import { Hairline } from "./Hairline";

interface CardSegmentProps extends Pick<ViewProps, "role" | "children"> {
  index: number;
  rowCount: number;
}

/** One row of a virtualised list. Adjacent segments look like a single card. */
export function CardSegment({ index, rowCount, role, children }: CardSegmentProps) {
  return (
    <Card
      role={role}
      style={[index > 0 && styles.squareTop, index < rowCount - 1 && styles.squareBottom]}
    >
      {children}
      {index > 0 && (
        <View style={styles.divider}>
          <Hairline />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { position: "absolute", top: 0, right: 0, left: 0 },
});
