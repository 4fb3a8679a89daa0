import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";

import { Input, type InputProps } from "./Input";
import { Label } from "./Section";
import { Text } from "./Text";

export interface FieldProps extends Omit<InputProps, "invalid"> {
  error?: string | null;
  /** For a field whose purpose is plain from what stands around it. */
  hideLabel?: boolean;
}

export function Field({ error, hideLabel, ...props }: FieldProps) {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Label aria-hidden style={styles.aside}>
          {props.label}
        </Label>
      )}
      <Input {...props} invalid={Boolean(error)} />
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="detail" tone="danger" style={styles.aside}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  aside: { marginHorizontal: SPACE.tiny },
});
