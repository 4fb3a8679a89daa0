import { LegendList, type LegendListProps, type LegendListRef } from "@legendapp/list/react-native";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/layout";

import { CardSegment } from "./CardSegment";
import { KEYBOARD_TAP_PROPS } from "./list-props";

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
  const renderItem = ({ item, index }: { item: Item; index: number }) => (
    <CardSegment role="listitem" index={index} rowCount={items.length}>
      {renderRow(item)}
    </CardSegment>
  );

  return (
    <View role="list" aria-label={label} style={styles.list}>
      <LegendList
        data={items}
        extraData={renderItem}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        recycleItems
        {...KEYBOARD_TAP_PROPS}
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
});
