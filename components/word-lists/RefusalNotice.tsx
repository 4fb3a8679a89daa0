import { useTranslation } from "react-i18next";

import { LIST_LIMITS, type RefusalCode } from "@/domain/word-lists/refusal";

import { Notice } from "../ui/Notice";

export function RefusalNotice({ code }: { code: RefusalCode }) {
  const { t } = useTranslation();
  return <Notice message={t(`wordLists.refusal.${code}`, { ...LIST_LIMITS })} />;
}
