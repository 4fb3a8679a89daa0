import { choose, type Choice } from "../sheets/menu";
import { Row } from "../ui/Row";

interface ChoiceRowProps<Value> {
  title: string;
  detail?: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Shows a setting's value, and opens the list of its choices. */
export function ChoiceRow<Value>({
  title,
  detail,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  async function ask() {
    const answer = await choose(title, choices, value);
    if (answer !== undefined && answer !== value) {
      onChange(answer);
    }
  }

  const current = choices.find((choice) => choice.value === value);
  return <Row title={title} detail={detail} value={current?.title} onPress={ask} />;
}
