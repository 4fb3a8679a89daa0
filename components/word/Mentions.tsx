import { splitAtMentions } from "@/domain/mentions";
import type { Word } from "@/domain/records";

import { Text } from "../ui/Text";

/** A sentence with the word marked in it. */
export function Mentions({
  text,
  word,
}: {
  text: string;
  word: Pick<Word, "term" | "baseForm" | "lang">;
}) {
  return (
    <Text lang={word.lang}>
      {splitAtMentions(text, word).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} variant="strong" tone="accent" lang={word.lang}>
            {piece}
          </Text>
        )
      )}
    </Text>
  );
}
