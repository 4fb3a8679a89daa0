// `unsent` counts the local changes that the server has not confirmed.
const recordColumns = `
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  editedAt TEXT NOT NULL,
  deletedAt TEXT,
  unsent INTEGER NOT NULL`;

export const notebook = `
CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

CREATE TABLE folders (${recordColumns}, name TEXT NOT NULL);

CREATE TABLE notes (${recordColumns}, folderId TEXT, title TEXT NOT NULL, lang TEXT NOT NULL);

CREATE VIEW liveNotes AS
  SELECT notes.* FROM notes LEFT JOIN folders ON folders.id = notes.folderId
  WHERE notes.deletedAt IS NULL AND folders.deletedAt IS NULL;

CREATE TABLE words (
  ${recordColumns},
  noteId TEXT NOT NULL,
  term TEXT NOT NULL,
  lang TEXT NOT NULL,
  baseForm TEXT,
  reading TEXT,
  partOfSpeech TEXT,
  meaning TEXT,
  examples TEXT NOT NULL,
  sentence TEXT,
  memo TEXT,
  highlighted INTEGER NOT NULL,
  enrichState TEXT NOT NULL,
  enrichSource TEXT NOT NULL,
  fieldSources TEXT NOT NULL,
  editedFields TEXT NOT NULL,
  mistakeCount INTEGER NOT NULL,
  lastResult TEXT NOT NULL,
  identityKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  progress TEXT
);
CREATE INDEX wordsByNote ON words (noteId, deletedAt, mistakeCount, updatedAt);
CREATE INDEX wordsByIdentity ON words (identityKey) WHERE deletedAt IS NULL;
CREATE INDEX wordsBySearchKey ON words (searchKey) WHERE deletedAt IS NULL;
CREATE INDEX wordsWithoutMeaning ON words (noteId, mistakeCount, deletedAt, meaning)
  WHERE deletedAt IS NULL AND meaning IS NULL;
CREATE INDEX deletedWords ON words (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX unsentWords ON words (unsent) WHERE unsent > 0;
CREATE INDEX waitingWords ON words (progress IS NULL, updatedAt DESC, createdAt, noteId)
  WHERE deletedAt IS NULL AND enrichState IN ('pending', 'enriching');

CREATE TABLE noteCounts (
  noteId TEXT PRIMARY KEY NOT NULL,
  wordCount INTEGER NOT NULL,
  mistakeCount INTEGER NOT NULL,
  latestWordAt TEXT
);

CREATE TABLE testSessions (id TEXT PRIMARY KEY NOT NULL, session TEXT NOT NULL)`;
