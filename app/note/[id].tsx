import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Missing } from "@/components/navigation/Missing";
import { OpenNote } from "@/components/note/OpenNote";
import { useNotePage } from "@/hooks/useNotePage";

export default function NoteScreen() {
  const { t } = useTranslation();
  const { id, adding } = useLocalSearchParams<{ id: string; adding?: string }>();
  const view = useNotePage(id);

  return view.data ? (
    <OpenNote key={view.data.note.id} {...view.data} startsAdding={adding !== undefined} />
  ) : (
    <Missing title={t("missing.note")} view={view} />
  );
}
