import { SECOND } from "./clock";
import type { NotebookRecord, Stamp } from "./records";

export function toStamp(time: number): Stamp {
  return new Date(time).toISOString();
}

/** A person's change: now, but a second past all it follows, so that a slow clock still wins. */
export function personStamp(now: number, ...previous: Stamp[]): Stamp {
  return toStamp(Math.max(now, ...previous.map((stamp) => Date.parse(stamp) + SECOND)));
}

/** An automatic write: just past the last one, so that it never outranks a person's change. */
export function machineStamp(previous: Stamp): Stamp {
  return toStamp(Date.parse(previous) + 1);
}

export function newRecord(id: string, now: number): NotebookRecord {
  const stamp = toStamp(now);
  return { id, createdAt: stamp, updatedAt: stamp, editedAt: {}, deletedAt: null, deleted: false };
}

/** Sets fields as the learner's own doing at `stamp`. */
export function setAt<Item extends NotebookRecord>(
  item: Item,
  changes: Partial<NoInfer<Item>>,
  stamp: Stamp
): Item {
  const times = Object.fromEntries(Object.keys(changes).map((field) => [field, stamp]));
  return { ...item, ...changes, updatedAt: stamp, editedAt: { ...item.editedAt, ...times } };
}

export function setByLearner<Item extends NotebookRecord>(
  item: Item,
  changes: Partial<NoInfer<Item>>,
  now: number
): Item {
  return setAt(item, changes, personStamp(now, item.updatedAt));
}

/** `latestInside` is the latest stamp of anything that the item contains. */
export function markDeleted<Item extends NotebookRecord>(
  item: Item,
  now: number,
  latestInside: Stamp = item.updatedAt
): Item {
  const stamp = personStamp(now, item.updatedAt, latestInside);
  return { ...item, updatedAt: stamp, deletedAt: stamp, deleted: true };
}

export function markRestored<Item extends NotebookRecord>(item: Item, now: number): Item {
  return { ...item, updatedAt: personStamp(now, item.updatedAt), deletedAt: null, deleted: false };
}
