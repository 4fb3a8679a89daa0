import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clear = () => props.onChangeText("");
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" tone="muted" size={20} />}
      trailing={
        props.value !== "" && (
          <IconButton icon="close" tone="muted" label={t("common.clearSearch")} onPress={clear} />
        )
      }
      {...props}
    />
  );
}
