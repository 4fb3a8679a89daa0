import { useTranslation } from "react-i18next";

import { useAppSelector } from "./useStore";

/** The one quiet line that says how sync stands. */
export function useSyncLine(): string {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.activity.isOnline);
  const { state, progress, rejected } = useAppSelector(({ activity }) => activity.sync);
  if (!isOnline) {
    return t("sync.offline");
  }
  if (progress) {
    return t("sync.progress", { ...progress });
  }
  return rejected > 0 ? t("sync.rejected", { count: rejected }) : t(`sync.states.${state}`);
}
