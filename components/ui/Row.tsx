import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";

import { CheckMark } from "./CheckMark";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  /** The title's language, when it is a term or a language's own name. */
  lang?: string;
  strong?: boolean;
  titleLines?: number;
  tone?: ColorName;
  detail?: ReactNode;
  icon?: IconName;
  /** Shown at the end of the row, with an arrow. Pass "" for the arrow alone. */
  value?: string;
  /** With the role "radio" or "checkbox". */
  checked?: boolean;
  /** A control of its own beside the row. */
  accessory?: ReactNode;
}

export function Row({
  title,
  lang,
  strong,
  titleLines,
  tone,
  detail,
  icon,
  value,
  checked,
  accessory,
  ...props
}: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? "accent"} />}
      <View style={styles.texts}>
        <Text
          variant={strong ? "strong" : "body"}
          tone={tone}
          lang={lang}
          numberOfLines={titleLines}
        >
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          <Text variant="detail" tone="muted" style={styles.valueText}>
            {value}
          </Text>
          <Icon name="next" tone="muted" size={18} />
        </View>
      )}
      {(checked || props.role === "checkbox") && <CheckMark checked={Boolean(checked)} />}
    </>
  );
  const bodyStyle = [styles.body, Boolean(accessory) && styles.beforeAccessory];

  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable aria-checked={checked} {...props} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
    outlineOffset: -3,
  },
  beforeAccessory: { paddingRight: SPACE.tiny },
  texts: { flex: 1 },
  value: { maxWidth: "50%", flexDirection: "row", alignItems: "center", gap: SPACE.tiny },
  valueText: { flexShrink: 1, textAlign: "right" },
  accessory: { marginRight: 6 },
});
