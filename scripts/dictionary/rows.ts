import type { WordTables } from "@/server/dictionary/word-tables";

export type Rows<Name extends keyof WordTables> = [headword: string, row: WordTables[Name]][];

export const MOST_SENSES_PER_ROW = 8;
