export type NotebookErrorCode = "missing" | "invalidText" | "notesFull" | "duplicateTerm";

/** A write that the notebook's rules refuse. Its transaction changes nothing. */
export class NotebookError extends Error {
  readonly code: NotebookErrorCode;

  constructor(code: NotebookErrorCode) {
    super(`The notebook refused a write: ${code}`);
    this.code = code;
  }
}
