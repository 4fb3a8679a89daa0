import { LegendList, type LegendListProps, type LegendListRef } from "@legendapp/list/react-native";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";

import { Card } from "./Card";
import { Hairline } from "./Hairline";

type ListOptions<Item> = Pick<LegendListProps<Item>, "estimatedItemSize" | "getFixedItemSize">;

interface CardListProps<Item> extends ListOptions<Item> {
  label: string;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  ref?: Ref<LegendListRef>;
}

/** Any number of rows that look like one card. Only those in view are drawn. */
export function CardList<Item extends { id: string }>({
  label,
  items,
  renderRow,
  ...options
}: CardListProps<Item>) {
  const lastIndex = items.length - 1;
  const renderItem = ({ item, index }: { item: Item; index: number }) => (
    <Card
      role="listitem"
      style={[index > 0 && styles.continues, index < lastIndex && styles.goesOn]}
    >
      {renderRow(item)}
      {index > 0 && (
        <View style={styles.divider}>
          <Hairline />
        </View>
      )}
    </Card>
  );

  return (
    <View role="list" aria-label={label} style={styles.list}>
      <LegendList
        data={items}
        extraData={renderItem}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        recycleItems
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        {...options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    marginTop: SPACE.tiny,
    marginHorizontal: SPACE.large,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  scroller: { flex: 1 },
  continues: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  goesOn: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { position: "absolute", top: 0, right: 0, left: 0 },
});
