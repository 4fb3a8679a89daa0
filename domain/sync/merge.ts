import { hasText, pickFields, withoutMachineText, writeEntry } from "../entry";
import { ENTRY_FIELDS, type EntryField, type NotebookRecord, type Word } from "../records";
import type { SyncRecord } from "./wire";

type FieldOf<Item> = keyof Item & string;

/** Last write wins; on a tie the stored record stays. */
function rank<Item extends NotebookRecord>(stored: Item, pushed: Item): [Item, Item] {
  return pushed.updatedAt > stored.updatedAt ? [pushed, stored] : [stored, pushed];
}

function setLaterInLoser<Item extends NotebookRecord<string>>(winner: Item, loser: Item) {
  const fields = Object.keys(loser.editedAt) as FieldOf<Item>[];
  return fields.filter((field) => (loser.editedAt[field] ?? "") > (winner.editedAt[field] ?? ""));
}

function takeFields<Item extends NotebookRecord<string>>(
  winner: Item,
  loser: Item,
  fields: FieldOf<Item>[]
): Item {
  const editedAt = { ...winner.editedAt, ...pickFields(loser.editedAt, fields) };
  return { ...winner, ...pickFields(loser, fields), editedAt };
}

/** Also moves each field's source, and drops machine text that was written for another term. */
function takeWordFields(winner: Word, loser: Word, fields: FieldOf<Word>[]): Word {
  const entryFields = ENTRY_FIELDS.filter((field) => fields.includes(field));
  // A field that the learner cleared may since have been filled by a machine.
  const sourceOf = (field: EntryField) => loser.fieldSources[field] ?? "manual";
  const word = entryFields.reduce(
    (merged, field) => writeEntry(merged, pickFields(loser, [field]), sourceOf(field)),
    takeFields(winner, loser, fields)
  );

  const tookMachineText = entryFields.some((field) => sourceOf(field) !== "manual");
  if (word.term !== winner.term || (word.term !== loser.term && tookMachineText)) {
    return withoutMachineText(word);
  }
  const isRescued = word.enrichState === "failed" && !winner.meaning && Boolean(word.meaning);
  return isRescued ? { ...word, enrichState: "done" } : word;
}

/** Two versions of one record: the later, with whatever the learner set later in the other. */
export function mergeVersions(stored: SyncRecord, pushed: SyncRecord): SyncRecord {
  const [winner, loser] = rank(stored, pushed);
  return "term" in winner && "term" in loser
    ? takeWordFields(winner, loser, setLaterInLoser(winner, loser))
    : takeFields(winner, loser, setLaterInLoser(winner, loser));
}

const TEXT_FIELDS = [...ENTRY_FIELDS, "sentence", "memo"] as const;

/** One word that entered a note twice. The later keeps its id, and the other's text fills its gaps. */
export function mergeDuplicates(first: Word, second: Word): Word {
  const [winner, loser] = rank(first, second);
  const gaps = TEXT_FIELDS.filter((field) => !hasText(winner[field]) && !winner.editedAt[field]);
  const filling = gaps.filter((field) => hasText(loser[field]));
  return takeWordFields(winner, loser, [...setLaterInLoser(winner, loser), ...filling]);
}
