import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import type { Reader, Topic } from "@/database/sql";

import { workspace } from "../workspace";

/** The data of the open screens. A view is dropped as soon as no screen shows it. */
export const views = createApi({
  reducerPath: "views",
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ["Topic"],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export function tagsFor(topics: Topic[]) {
  return topics.map((id) => ({ type: "Topic" as const, id }));
}

export function viewResult<Data>(loading: Promise<Data>) {
  return loading.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: String(error) })
  );
}

/** A view that reads the notebook, and reads it again after each write to one of its topics. */
export function notebookView<Data, Input = void>(
  read: (reader: Reader, input: Input) => Promise<Data>,
  topics: (input: NoInfer<Input>) => Topic[]
) {
  return {
    queryFn: (input: Input) =>
      viewResult(workspace().notebook.read((reader) => read(reader, input))),
    providesTags: (_data: Data | undefined, _error: unknown, input: Input) =>
      tagsFor(topics(input)),
  };
}
