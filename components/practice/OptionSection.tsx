import { Row, type RowProps } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

interface OptionSectionProps<Value> {
  title: string;
  values: readonly Value[];
  value: Value;
  lookOf: (value: Value) => Pick<RowProps, "title" | "detail">;
  onChange: (value: Value) => void;
}

/** One of a few values, each on a row of its own. */
export function OptionSection<Value extends string>({
  title,
  values,
  value,
  lookOf,
  onChange,
}: OptionSectionProps<Value>) {
  return (
    <Section title={title}>
      <RowGroup role="radiogroup" aria-label={title}>
        {values.map((option) => (
          <Row
            key={option}
            {...lookOf(option)}
            role="radio"
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
