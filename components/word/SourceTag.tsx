import { useTranslation } from "react-i18next";

import type { FieldSource } from "@/domain/records";

import { Text } from "../ui/Text";

/** Who wrote a field. The learner's own text stands out. */
export function SourceTag({ source }: { source: FieldSource | "scan" | "suggestion" | undefined }) {
  const { t } = useTranslation();
  return (
    source && (
      <Text variant="caption" tone={source === "manual" ? "accent" : "muted"}>
        {t(`word.sources.${source}`)}
      </Text>
    )
  );
}
