import { openBrowserAsync } from "expo-web-browser";

import type { Credit } from "@/domain/credits";

import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

export function CreditSection({ title, credits }: { title: string; credits: Credit[] }) {
  return (
    <Section title={title}>
      <RowGroup>
        {credits.map(({ name, authors, licence, link }) => (
          <Row
            key={name}
            strong
            title={name}
            detail={`${authors}\n${licence}`}
            value=""
            onPress={() => openBrowserAsync(link)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
