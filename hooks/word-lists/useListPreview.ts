import { useState } from "react";

import { ListRefusal, type RefusalCode } from "@/domain/word-lists/refusal";
import { openFile, type NamedList } from "@/services/word-lists/open-file";
import { pickFile } from "@/services/word-lists/pick-file";
import { previewList, type ImportChoices, type ListPreview } from "@/services/word-lists/preview";
import { workspace } from "@/store/workspace";

import { useSettings } from "../useStore";
import { useTask } from "../useTask";

export type ListReader = ReturnType<typeof useListPreview>;

/** The list being imported, from its paste or file through each change to its preview. */
export function useListPreview(note: ImportChoices["note"]) {
  const settings = useSettings();
  const [preview, setPreview] = useState<ListPreview | null>(null);
  const [refusal, setRefusal] = useState<RefusalCode | null>(null);

  const [show, isReading] = useTask(
    async (load: () => Promise<NamedList[]>, choices: ImportChoices) => {
      setRefusal(null);
      try {
        const lists = await load();
        // A long list holds the thread, so the spinner gets a frame first.
        await new Promise(requestAnimationFrame);
        setPreview(await previewList(workspace().notebook, settings, lists, choices));
      } catch (error) {
        if (!(error instanceof ListRefusal)) {
          console.error(error);
        }
        setRefusal(error instanceof ListRefusal ? error.code : "unreadable");
      }
    }
  );

  // The picker stays outside the task, because some browsers never report that it was cancelled.
  async function readFile() {
    const file = await pickFile().catch(() => setRefusal("unreadable"));
    if (file) {
      await show(() => openFile(file), { note });
    }
  }

  return {
    preview,
    refusal,
    isReading,
    readPaste: (list: NamedList) => show(async () => [list], { note }),
    readFile,
    revise: (changes: ImportChoices) =>
      show(async () => preview?.lists ?? [], { ...preview?.choices, ...changes }),
    discard: () => {
      setPreview(null);
      setRefusal(null);
    },
  };
}
