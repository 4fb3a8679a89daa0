import type { PhotoProblem } from "@/domain/scan-review";

const UPLOAD_PIXELS = 2048 * 1536;
export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

/** The photos of one account's scans, by scan id. They outlast a restart. */
export interface PhotoStore {
  /**
   * Takes over a temporary image, keeping it as an upright JPEG of upload size without metadata.
   * Answers with its new id.
   */
  keep: (uri: string) => Promise<string>;
  /** An address that an image view can show. */
  uriOf: (id: string) => Promise<string | null>;
  /** The photo in the shape that this platform's FormData takes. */
  formPartOf: (id: string) => Promise<Blob | null>;
  ids: () => Promise<string[]>;
  remove: (id: string) => Promise<void>;
}

export class PhotoError extends Error {
  readonly problem: PhotoProblem;

  constructor(problem: PhotoProblem) {
    super(`The photo cannot be scanned: ${problem}`);
    this.problem = problem;
  }
}

/** About 2048 pixels long for a photo. It goes by area, so that a long screenshot stays legible. */
export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(UPLOAD_PIXELS / (width * height)));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
