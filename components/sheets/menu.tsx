import { Row, type RowProps } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { openSheet } from "./open-sheet";
import { Sheet } from "./Sheet";

type RowLook = Pick<RowProps, "title" | "lang" | "detail" | "icon" | "tone" | "disabled">;

export type MenuItem = RowLook & { onPress: () => unknown };

/** A sheet of actions. `false` stands for an item that does not apply. */
export function showMenu(title: string, items: (MenuItem | false)[]): void {
  void openSheet((close) => (
    <Sheet title={title} onClose={close}>
      <RowGroup>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <Row
              key={item.title}
              {...item}
              onPress={() => {
                close();
                item.onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  ));
}

export type Choice<Value> = RowLook & { value: Value };

/** Asks for one of several values, with the current one checked. */
export function choose<Value>(title: string, choices: Choice<Value>[], current?: Value) {
  return openSheet<Value>((close) => (
    <Sheet title={title} onClose={close}>
      <RowGroup role="radiogroup" aria-label={title}>
        {choices.map(({ value, ...look }, index) => (
          <Row
            key={index}
            {...look}
            role="radio"
            checked={value === current}
            onPress={() => close(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  ));
}
