import { StyleSheet, View } from "react-native";

import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/tutorial/useAnnouncement";

import { Appear } from "../ui/Appear";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** What to touch, which turns into praise once that is done. */
export function Hint({ text, isPraise }: { text: string; isPraise: boolean }) {
  useAnnouncement(text);
  return (
    <View role="status">
      <Appear key={text} rise={SPACE.small} style={styles.hint}>
        <Icon name={isPraise ? "select" : "touch"} tone={isPraise ? "accent" : "star"} size={20} />
        <Text variant="detail" tone={isPraise ? "accent" : "ink"} style={styles.text}>
          {text}
        </Text>
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.tiny,
  },
  text: { flexShrink: 1 },
});
