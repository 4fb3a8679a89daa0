import { HOUR, MINUTE } from "@/domain/clock";
import type { ScanResult } from "@/domain/scan";
import { startReview, type PhotoProblem, type Scan, type ScanState } from "@/domain/scan-review";

import { RequestError } from "../api";
import type { WorkerParts } from "../worker";

/** Long enough for a slow upload, two AI providers that hang, and then the print reader. */
const TIMEOUT = 3 * MINUTE;

const REFUSALS = new Map<string, PhotoProblem>([
  ["not_an_image", "notAnImage"],
  ["image_damaged", "damaged"],
  ["image_too_large", "tooLarge"],
  ["image_too_many_pixels", "tooLarge"],
]);

/** Sends a scan's photo to the server, and answers with the state that the scan is then in. */
export async function readPage(
  { api, clock }: WorkerParts,
  scan: Scan,
  photo: Blob | null
): Promise<ScanState> {
  if (!photo) {
    return { kind: "refused", problem: "lost" };
  }
  const data = new FormData();
  data.append("lang", scan.lang);
  data.append("scanId", scan.id);
  data.append("image", photo);

  try {
    const result = await api<ScanResult>({ method: "POST", url: "/ocr", data, timeout: TIMEOUT });
    return { kind: "ready", review: startReview(result) };
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    if (error.code === "scan_limit") {
      return { kind: "overLimit", until: clock.now() + (error.retryAfter ?? HOUR) };
    }
    const problem = REFUSALS.get(error.code);
    return problem ? { kind: "refused", problem } : { kind: "delayed" };
  }
}
