import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";

import { Chip } from "./Chip";
import { Section } from "./Section";

interface ChipChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** One of a few short values, all in view. */
export function ChipChoice<Value extends string>({
  label,
  values,
  value,
  labelOf,
  onChange,
}: ChipChoiceProps<Value>) {
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {values.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            active={option === value}
            label={labelOf(option)}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.small },
});
