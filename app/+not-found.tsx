import { useTranslation } from "react-i18next";

import { Missing } from "@/components/navigation/Missing";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return <Missing title={t("missing.page")} />;
}
