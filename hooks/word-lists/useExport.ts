import { useState } from "react";

import type { ExportScope } from "@/domain/word-lists/outline";
import type { ExportFormat } from "@/domain/word-lists/write";
import { exportList } from "@/services/word-lists/export-list";
import { handOver } from "@/services/word-lists/files";
import { workspace } from "@/store/workspace";

import { useTask } from "../useTask";

export function useExport(scope: ExportScope, onDone: () => void) {
  const [hasFailed, setHasFailed] = useState(false);
  const [exportAs, isBusy] = useTask(async (format: ExportFormat) => {
    setHasFailed(false);
    try {
      await handOver(await exportList(workspace().notebook, scope, format));
      onDone();
    } catch (error) {
      console.error(error);
      setHasFailed(true);
    }
  });
  return { exportAs, isBusy, hasFailed };
}
