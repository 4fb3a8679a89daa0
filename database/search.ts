import type { Word } from "@/domain/records";
import { searchNeedles } from "@/domain/search";

import type { Reader } from "./sql";
import { IS_LIVE_WORD } from "./tables";

export const MOST_MATCHES = 50;

export type WordMatch = Pick<Word, "id" | "noteId" | "term" | "lang" | "reading" | "meaning">;

function matching(condition: string): string {
  return `SELECT * FROM (
    SELECT id, noteId, term, lang, reading, meaning FROM words INDEXED BY wordsBySearchKey
    WHERE ${condition} AND ${IS_LIVE_WORD} ORDER BY searchKey LIMIT ${MOST_MATCHES})`;
}

/** Words from every note: terms that start with the query, then any that contain it. */
export async function findWords(reader: Reader, query: string): Promise<WordMatch[]> {
  const { tight, loose } = searchNeedles(query);
  if (loose === "") {
    return [];
  }
  const startsWith = "searchKey BETWEEN ?1 AND ?1 || char(0x10ffff)";
  const contains =
    tight === loose ? "instr(searchKey, ?2)" : "(instr(searchKey, ?1) OR instr(searchKey, ?2))";
  return reader.query<WordMatch>(
    `${matching(startsWith)} UNION ALL ${matching(`${contains} AND NOT ${startsWith}`)}
     LIMIT ${MOST_MATCHES}`,
    tight,
    loose
  );
}
