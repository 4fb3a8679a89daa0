import { useTranslation } from "react-i18next";

import { useTip } from "@/hooks/useTip";
import type { TipName } from "@/store/preferences";

import { Notice, type NoticeProps } from "./Notice";

/** One line about a hidden gesture, shown once. */
export function Tip({ names, inset }: { names: TipName[] } & Pick<NoticeProps, "inset">) {
  const { t } = useTranslation();
  const { tip, dismiss } = useTip(names);
  return (
    tip && (
      <Notice
        inset={inset}
        icon="sparkle"
        message={t(`tips.${tip}`)}
        dismiss={{ label: t("tips.dismiss"), onPress: dismiss }}
      />
    )
  );
}
