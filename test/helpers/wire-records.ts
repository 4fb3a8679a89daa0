import { randomUUID } from "node:crypto";

import { MINUTE } from "@/domain/clock";
import { toStamp } from "@/domain/stamps";
import type { PullAnswer, PushAnswer } from "@/domain/sync/wire";

import type { ApiCaller } from "./api-caller";

export function atMinute(minute: number): string {
  return toStamp(Date.parse("2027-01-01T09:00:00Z") + minute * MINUTE);
}

// These have none of the wire's optional fields, unless a test adds them.
function wireRecord() {
  return { id: randomUUID(), createdAt: atMinute(0), updatedAt: atMinute(0), deleted: false };
}

export function wireFolder(fields: object = {}) {
  return { ...wireRecord(), name: "Animals", ...fields };
}

export function wireNote(fields: object = {}) {
  return { ...wireRecord(), folderId: null, title: "Chapter 1", lang: "en", ...fields };
}

export function wireWord(noteId: string, term: string, fields: object = {}) {
  return {
    ...wireRecord(),
    noteId,
    term,
    lang: "en",
    reading: null,
    partOfSpeech: "noun",
    meaning: null,
    examples: [],
    highlighted: false,
    enrichState: "done",
    enrichSource: "ai",
    editedFields: [],
    mistakeCount: 0,
    lastResult: "none",
    ...fields,
  };
}

export async function push(account: ApiCaller, records: object): Promise<PushAnswer> {
  const { status, body } = await account.post<PushAnswer>("/sync/push", records);
  expect(status).toBe(200);
  return body;
}

export async function pull(account: ApiCaller, since = ""): Promise<PullAnswer> {
  const { status, body } = await account.get<PullAnswer>(`/sync/pull?since=${since}`);
  expect(status).toBe(200);
  return body;
}
