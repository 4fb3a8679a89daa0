import type { Word } from "@/domain/records";
import { searchNeedles } from "@/domain/search";

import type { Reader } from "./sql";
import { IS_LIVE_WORD } from "./tables";

export const MOST_MATCHES = 50;

export interface WordMatch extends Pick<Word, "id" | "term" | "lang" | "reading" | "meaning"> {
  noteTitle: string;
}

function buildMatchQuery(condition: string): string {
  return `SELECT * FROM (
    SELECT id, term, lang, reading, meaning,
      (SELECT title FROM notes WHERE notes.id = noteId) AS noteTitle
    FROM words INDEXED BY wordsBySearchKey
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
    `${buildMatchQuery(startsWith)} UNION ALL ${buildMatchQuery(`${contains} AND NOT ${startsWith}`)}
     LIMIT ${MOST_MATCHES}`,
    tight,
    loose
  );
}
