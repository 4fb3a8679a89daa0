export const scans = `
CREATE TABLE scans (
  id TEXT PRIMARY KEY NOT NULL,
  noteId TEXT,
  lang TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  state TEXT NOT NULL
)`;
