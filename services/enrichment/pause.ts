import { SECOND } from "@/domain/clock";

/** Why a lane of the queue stands still while the device is online. It costs words no retries. */
export type EnrichmentPause = "unreachable" | "dailyLimit";
export type ReportPause = (pause: EnrichmentPause | null) => void;

export const DELAY_WHILE_UNREACHABLE = 5 * SECOND;
