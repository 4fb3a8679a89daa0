import { router, useNavigation } from "expo-router";
import { useState } from "react";

import type { PhotoProblem, Scan } from "@/domain/scan-review";
import { pickPhoto } from "@/services/scan/gallery";
import { PhotoError } from "@/services/scan/photo";
import { workspace } from "@/store/workspace";

import { useTask } from "../useTask";

/** Turns a photo into a scan and opens it, or gives the reason why it could not. */
export function useCapture(target: Pick<Scan, "noteId" | "lang">) {
  const navigation = useNavigation();
  const [problem, setProblem] = useState<PhotoProblem | "notSaved" | null>(null);

  function report(error: unknown) {
    setProblem(error instanceof PhotoError ? error.problem : "notSaved");
  }

  async function startScan(uri: string | undefined) {
    const id = uri && (await workspace().scanner.add(uri, target));
    // If the learner has left meanwhile, the scan waits for them in the library.
    if (id && navigation.isFocused()) {
      router.replace(`/scan/${id}`);
    }
  }

  const [capture, isBusy] = useTask((getPhoto: () => Promise<string | undefined>) => {
    setProblem(null);
    return getPhoto().then(startScan).catch(report);
  });

  // The picker is no part of the task, because some browsers never report that it was dismissed.
  function chooseFromGallery() {
    return pickPhoto().then((uri) => (uri ? capture(async () => uri) : undefined), report);
  }

  return { capture, chooseFromGallery, isBusy, problem };
}
