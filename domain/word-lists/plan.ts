import type { StudyLanguage } from "../languages";
import { LIMITS, TEXT_LIMITS } from "../limits";
import { NotebookError } from "../notebook-error";
import { cutText } from "../text";
import { identityKey } from "../word-identity";
import { excerptOf, lengthProblem, type ListEntry, type SkippedRow } from "./entries";
import { numbered, type Outline } from "./outline";
import { createShelves } from "./shelves";
import type { NewWord, NoteName, PlannedFolder, PlannedNote, Shelves } from "./shelves";

/**
 * One note for all the words, or else the notes that the list names, with `title` and `lang` for
 * the rows that name none.
 */
export type Destination = { lang: StudyLanguage } & ({ noteId: string } | { title: string });

export interface ImportPlan {
  newFolders: PlannedFolder[];
  /** The notes that are new or gain words. */
  notes: PlannedNote[];
  wordCount: number;
  skipped: SkippedRow[];
  /** How many notes too many the notebook would have. Such a plan cannot be carried out. */
  notesOverLimit: number;
}

/** The identity keys that each note has, by the note's id. */
export type KeysByNote = Map<string | null, Set<string>>;

interface Arrival {
  line: number;
  key: string;
  word: NewWord;
}

export function wordOf(entry: ListEntry, destination: Destination): NewWord | null {
  return entry.word && { ...entry.word, lang: entry.lang ?? entry.noteLang ?? destination.lang };
}

function nameOfNote(shelves: Shelves, noteId: string): NoteName {
  const note = shelves.notes().find(({ id }) => id === noteId);
  if (!note) {
    throw new NotebookError("missing");
  }
  return { folderName: note.folder?.name ?? null, title: note.title, lang: note.lang };
}

/** Sorts the entries by note, and sets aside those that repeat an earlier line. */
function groupByNote(entries: ListEntry[], destination: Destination, shelves: Shelves) {
  const groups = new Map<string, { name: NoteName; arrivals: Map<string, Arrival> }>();
  const skipped: SkippedRow[] = [];
  const chosen = "noteId" in destination ? nameOfNote(shelves, destination.noteId) : null;
  for (const entry of entries) {
    const { line, lang, note, noteLang, folder } = entry;
    const word = wordOf(entry, destination);
    const name = chosen ?? {
      folderName: folder,
      title: note ?? ("title" in destination ? destination.title : ""),
      lang: noteLang ?? lang ?? destination.lang,
    };
    const tooLong = lengthProblem("title", name.title) ?? lengthProblem("name", name.folderName);
    if (tooLong) {
      skipped.push({ line, excerpt: excerptOf([word?.term ?? name.title]), reason: tooLong });
    } else if (word || note) {
      const group = groups.get(shelves.keyOf(name)) ?? { name, arrivals: new Map() };
      groups.set(shelves.keyOf(name), group);
      skipped.push(...(word ? arrive(group.arrivals, { line, key: identityKey(word), word }) : []));
    } else if (name.folderName !== null) {
      shelves.takeFolder(name.folderName);
    }
  }
  return { groups: [...groups.values()], skipped };
}

function arrive(arrivals: Map<string, Arrival>, arrival: Arrival): SkippedRow[] {
  const firstLine = arrivals.get(arrival.key)?.line;
  if (firstLine === undefined) {
    arrivals.set(arrival.key, arrival);
    return [];
  }
  return [
    { line: arrival.line, excerpt: arrival.word.term, reason: { code: "repeated", firstLine } },
  ];
}

/** Works out where each word goes. It writes nothing, so the preview and the import can share it. */
export function planImport(
  entries: ListEntry[],
  destination: Destination,
  outline: Outline,
  keysByNote: KeysByNote
): ImportPlan {
  const shelves = createShelves(outline);
  const { groups, skipped } = groupByNote(entries, destination, shelves);

  function newTo(note: PlannedNote | undefined, arrivals: Arrival[]): Arrival[] {
    const keys = note && keysByNote.get(note.id);
    if (!keys) {
      return arrivals;
    }
    for (const { line, word } of arrivals.filter(({ key }) => keys.has(key))) {
      skipped.push({ line, excerpt: word.term, reason: { code: "inNote", title: note.title } });
    }
    return arrivals.filter(({ key }) => !keys.has(key));
  }

  function fill(note: PlannedNote, waiting: Arrival[]) {
    note.words.push(...waiting.splice(0, note.room - note.words.length).map(({ word }) => word));
  }

  for (const { name, arrivals } of groups) {
    const home = shelves.findNote(name);
    let waiting = newTo(home, [...arrivals.values()]);
    if (waiting.length <= (home ? home.room - home.words.length : LIMITS.wordsPerNote)) {
      fill(shelves.takeNote(name), waiting);
      continue;
    }
    const folderName = name.folderName ?? cutText(name.title, TEXT_LIMITS.name);
    const part = (number: number) => ({
      ...name,
      folderName,
      title: numbered("title", name.title, number),
    });
    // An earlier import of the same long list has left its words in the numbered notes.
    for (let number = 1; number <= LIMITS.notesPerAccount; number += 1) {
      waiting = newTo(shelves.findNote(part(number)), waiting);
    }
    if (home) {
      fill(home, waiting);
    }
    for (let number = home ? 2 : 1; waiting.length > 0; number += 1) {
      fill(shelves.takeNote(part(number)), waiting);
    }
  }

  const notes = shelves.notes().filter((note) => note.id === null || note.words.length > 0);
  const newNotes = notes.filter((note) => note.id === null).length;
  const roomForNotes = Math.max(0, LIMITS.notesPerAccount - outline.notes.length);
  return {
    newFolders: shelves.folders().filter((folder) => folder.id === null),
    notes,
    wordCount: notes.reduce((total, note) => total + note.words.length, 0),
    skipped,
    notesOverLimit: Math.max(0, newNotes - roomForNotes),
  };
}
