import { TEXT_LIMITS } from "../limits";
import type { Folder, Note } from "../records";
import { cutText } from "../text";

export type OutlineFolder = Pick<Folder, "id" | "name">;
export type OutlineNote = Pick<Note, "id" | "folderId" | "title" | "lang"> & { wordCount: number };

/** A notebook's live folders and notes. Namesakes come in the order they were made. */
export interface Outline {
  folders: OutlineFolder[];
  notes: OutlineNote[];
}

export function numbered(field: "name" | "title", stem: string, number: number): string {
  const suffix = ` (${number})`;
  return cutText(stem, TEXT_LIMITS[field] - suffix.length) + suffix;
}

function toldApart<Field extends "name" | "title", Item extends Record<Field, string>>(
  items: Item[],
  field: Field,
  placeOf: (item: Item) => string
): Item[] {
  const keyOf = (item: Item, name: string) => `${placeOf(item)}\n${name}`;
  const taken = new Set(items.map((item) => keyOf(item, item[field])));
  const seen = new Set<string>();
  return items.map((item) => {
    let name: string = item[field];
    if (seen.has(keyOf(item, name))) {
      for (let number = 2; taken.has(keyOf(item, name)); number += 1) {
        name = numbered(field, item[field], number);
      }
    }
    seen.add(keyOf(item, name));
    taken.add(keyOf(item, name));
    return { ...item, [field]: name };
  });
}

/**
 * A list knows folders and notes by name alone, so the second "Verbs" goes by "Verbs (2)". Import
 * and export both use these names, which keeps namesakes apart in either direction.
 */
export function withDistinctNames({ folders, notes }: Outline): Outline {
  return {
    folders: toldApart(folders, "name", () => ""),
    notes: toldApart(notes, "title", (note) => `${note.folderId} ${note.lang}`),
  };
}

export type ExportScope = { noteId: string } | { folderId: string } | "notebook";

/** The notes and the empty folders in a scope, and its name unless it is the whole notebook. */
export function outlineOfScope(outline: Outline, scope: ExportScope) {
  const { folders, notes } = withDistinctNames(outline);
  const [id] = scope === "notebook" ? [] : Object.values(scope);
  const nameOfFolder = (folderId: string | null | undefined) =>
    folders.find((folder) => folder.id === folderId)?.name ?? null;
  return {
    name: notes.find((note) => note.id === id)?.title ?? nameOfFolder(id),
    notes: notes
      .filter((note) => !id || note.id === id || note.folderId === id)
      .map((note) => ({ ...note, folder: nameOfFolder(note.folderId) })),
    emptyFolders: folders
      .filter((folder) => !id || folder.id === id)
      .filter((folder) => notes.every((note) => note.folderId !== folder.id))
      .map((folder) => folder.name),
  };
}
