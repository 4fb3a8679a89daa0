import type { ComponentProps } from "react";

import type { Transaction } from "@/database/sql";
import { writeNotebook } from "@/store/workspace";

import { NameSheet } from "../sheets/NameSheet";
import { openSheet } from "../sheets/open-sheet";

type Question = Pick<ComponentProps<typeof NameSheet>, "title" | "field" | "initial" | "action">;

/** Asks for a name, and resolves with what `save` made of it. */
export function askForName<Result>(
  question: Question,
  save: (transaction: Transaction, text: string) => Promise<Result>
) {
  return openSheet<Result>((close) => (
    <NameSheet
      {...question}
      onClose={close}
      onSubmit={async (text) => {
        const result = await writeNotebook((transaction) => save(transaction, text));
        if (result !== null) {
          close(result);
        }
      }}
    />
  ));
}
