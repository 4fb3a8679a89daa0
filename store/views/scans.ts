import { readScans } from "@/database/scans";

import { workspace } from "../workspace";
import { notebookView, viewResult, views } from "./base";

export const { useScanPhotoQuery, useScansQuery } = views.injectEndpoints({
  endpoints: (build) => ({
    scans: build.query(notebookView(readScans, () => ["scans"])),
    scanPhoto: build.query<string | null, string>({
      queryFn: (id) => viewResult(workspace().scanner.photoUri(id)),
    }),
  }),
});
