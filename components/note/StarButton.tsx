import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";

interface StarButtonProps {
  /** Left out while the term is hidden. */
  term?: string;
  highlighted: boolean;
  onPress: () => unknown;
}

export function StarButton({ term, highlighted, onPress }: StarButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="checkbox"
      aria-checked={highlighted}
      icon="star"
      tone={highlighted ? "star" : "muted"}
      filled={highlighted}
      label={term === undefined ? t("words.highlight") : t("words.highlightTerm", { term })}
      onPress={onPress}
    />
  );
}
