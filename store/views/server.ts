import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import type { DictionaryEntry } from "@/domain/dictionary";
import { lookUp, type LookUp } from "@/services/dictionary";

import { workspace } from "../workspace";
import { viewResult } from "./base";

/**
 * Views that come from the server. They stand apart from the notebook's, because RTK Query holds
 * back reloads while any query of the same API runs, and no edit should wait for the network.
 */
export const serverViews = createApi({
  reducerPath: "serverViews",
  baseQuery: fakeBaseQuery<string>(),
  endpoints: (build) => ({
    dictionaryEntry: build.query<DictionaryEntry | null, LookUp>({
      queryFn: (request) => viewResult(lookUp(workspace().api, request)),
    }),
  }),
});

export const { useDictionaryEntryQuery } = serverViews;
