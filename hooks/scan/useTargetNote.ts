import { useLibraryQuery } from "@/store/views/notebook";

/** The note that a scan is meant for, unless it has been deleted since. */
export function useTargetNote(noteId: string | null | undefined) {
  return useLibraryQuery().data?.notes.find((note) => note.id === noteId);
}
