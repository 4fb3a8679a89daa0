import { useTranslation } from "react-i18next";

import { DeletedRow } from "@/components/deleted/DeletedRow";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Unloaded } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { LIMITS } from "@/domain/limits";
import { useRecentlyDeletedQuery } from "@/store/views/notebook";

export default function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const view = useRecentlyDeletedQuery();
  const items = view.data;

  return (
    <Screen
      title={t("deleted.title")}
      subtitle={t("deleted.keptFor", { days: LIMITS.daysInRecentlyDeleted })}
    >
      {!items && <Unloaded view={view} />}
      {items?.length === 0 && (
        <EmptyState icon="trash" title={t("deleted.empty")} message={t("deleted.emptyHint")} />
      )}
      {items && items.length > 0 && (
        <CardList
          label={t("deleted.title")}
          items={items}
          estimatedItemSize={70}
          renderRow={(item) => <DeletedRow item={item} />}
        />
      )}
    </Screen>
  );
}
