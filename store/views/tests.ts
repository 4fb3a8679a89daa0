import type { Topic } from "@/database/sql";
import { readLatestTest, readTest } from "@/database/test-sessions";
import { readTestNotes, type TestNote } from "@/database/test-stock";
import type { TestProgress } from "@/domain/test-session";

import { notebookView, views } from "./base";

export interface TestSetup {
  notes: TestNote[];
  latest: TestProgress | null;
}

const topics = (): Topic[] => ["library", "words", "tests"];

export const { useTestQuery, useTestSetupQuery } = views.injectEndpoints({
  endpoints: (build) => ({
    test: build.query(notebookView(readTest, topics)),
    testSetup: build.query(
      notebookView<TestSetup>(
        async (reader) => ({
          notes: await readTestNotes(reader),
          latest: await readLatestTest(reader),
        }),
        topics
      )
    ),
  }),
});
