import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useScans } from "@/hooks/scan/useScans";

import { joinFacts } from "../library/summaries";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { askToDiscard } from "./scan-actions";
import { formatMoment, STAGE_ICONS } from "./wording";

/** The scans that wait to be read or reviewed, or nothing when there are none. */
export function WaitingScans() {
  const { t, i18n } = useTranslation();
  const { scans } = useScans();

  const rows = scans.map((scan) => {
    const time = formatMoment(i18n.language, scan.createdAt);
    const count = scan.state.kind === "ready" ? scan.state.review.tokens.length : 0;
    return (
      <Row
        key={scan.id}
        strong={scan.stage === "ready"}
        icon={STAGE_ICONS[scan.stage]}
        title={t(`scan.stages.${scan.stage}`)}
        detail={joinFacts(count > 0 && t("counts.words", { count }), time)}
        onPress={() => router.navigate(`/scan/${scan.id}`)}
        accessory={
          <IconButton
            icon="trash"
            tone="muted"
            label={t("scan.discardOne", { time })}
            onPress={() => askToDiscard(scan)}
          />
        }
      />
    );
  });

  return (
    rows.length > 0 && (
      <Section title={t("scan.scans")}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    )
  );
}
