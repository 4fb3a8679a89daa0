import { t } from "i18next";

import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { openSheet } from "./open-sheet";
import { Sheet } from "./Sheet";

interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  destructive?: boolean;
}

export async function confirm({ title, message, action, destructive }: Question): Promise<boolean> {
  const answer = await openSheet<boolean>((close) => (
    <Sheet title={title} onClose={close}>
      <Card padded>
        <Text>{message}</Text>
      </Card>
      <ButtonRow>
        <Button grow kind="secondary" label={t("common.cancel")} onPress={close} />
        <Button
          grow
          kind={destructive ? "danger" : "primary"}
          label={action}
          onPress={() => close(true)}
        />
      </ButtonRow>
    </Sheet>
  ));
  return answer ?? false;
}
