import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Missing } from "@/components/navigation/Missing";
import { OpenWord } from "@/components/word/OpenWord";
import { useWordPageQuery } from "@/store/views/notebook";

export default function WordScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useWordPageQuery(id);

  return view.data ? (
    <OpenWord {...view.data} />
  ) : (
    <Missing title={t("missing.word")} view={view} />
  );
}
