import { Children, Fragment, isValidElement } from "react";
import type { ViewProps } from "react-native";

import { Card } from "./Card";
import { Hairline } from "./Hairline";

/** Rows in one card, with a hairline between each two. */
export function RowGroup({ children, ...props }: ViewProps) {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
