import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { STUDY_LANGUAGES } from "@/domain/languages";
import { excerptOf } from "@/domain/word-lists/entries";
import type { ListPreview } from "@/services/word-lists/preview";

import { pickNote } from "../library/NotePicker";
import { choose } from "../sheets/menu";
import { NameSheet } from "../sheets/NameSheet";
import { openSheet } from "../sheets/open-sheet";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import type { SectionProps } from "./section-props";

/** Says so when the words end up anywhere but the one place that the row names. */
function describeSpread(
  t: TFunction,
  { plan: { notes }, choices }: ListPreview,
  isListed: boolean
) {
  const spills = notes.some((note) => choices.note && note.id !== choices.note.id);
  if (notes.length > 1 || spills || (isListed && notes.length > 0)) {
    const titles = excerptOf(notes.map((note) => note.title));
    return t("wordLists.destination.spread", { count: notes.length, titles });
  }
  return !choices.note && notes[0]?.id ? t("wordLists.destination.joins") : null;
}

export function DestinationSection({ preview, revise }: SectionProps) {
  const { t } = useTranslation();
  const { entries, title, destination, choices } = preview;
  const words = entries.filter((entry) => entry.word);
  const isListed = entries.some((entry) => entry.note !== null);
  const ownPlace = t(`wordLists.destination.${isListed ? "listed" : "own"}`);

  async function changePlace() {
    const places = [
      { value: "own", title: ownPlace },
      {
        value: "existing",
        title: t("wordLists.destination.existing"),
        detail: choices.note?.title,
      },
    ];
    const question = t("wordLists.destination.addTo");
    const place = await choose(question, places, choices.note ? "existing" : "own");
    const preset = { title, lang: destination.lang };
    const note = place === "existing" ? await pickNote(question, { preset }) : undefined;
    if (place === "own" || note) {
      await revise({ note });
    }
  }

  async function changeTitle() {
    const typed = await openSheet<string>((close) => (
      <NameSheet
        title={t("wordLists.roles.note")}
        field="title"
        initial={title}
        action={t("common.done")}
        onSubmit={async (text) => close(text)}
        onClose={close}
      />
    ));
    if (typed) {
      await revise({ title: typed });
    }
  }

  async function changeLanguage() {
    const languages = STUDY_LANGUAGES.map((value) => ({ value, title: t(`languages.${value}`) }));
    const lang = await choose(t("wordLists.destination.language"), languages, destination.lang);
    if (lang) {
      await revise({ lang });
    }
  }

  return (
    <Section title={t("wordLists.destination.title")}>
      <RowGroup>
        <Row
          title={t("wordLists.destination.addTo")}
          detail={describeSpread(t, preview, isListed && !choices.note)}
          value={choices.note?.title ?? ownPlace}
          onPress={changePlace}
        />
        {!choices.note && words.some((entry) => entry.note === null) && (
          <Row title={t("fields.title")} value={title} onPress={changeTitle} />
        )}
        {!choices.note && words.some((entry) => entry.lang === null) && (
          <Row
            title={t("wordLists.destination.language")}
            value={t(`languages.${destination.lang}`)}
            onPress={changeLanguage}
          />
        )}
      </RowGroup>
    </Section>
  );
}
