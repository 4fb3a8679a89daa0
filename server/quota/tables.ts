export interface QuotaTables {
  /** The terms enriched on the last day that an account used the AI. */
  term_usage: { user_id: string; day: number; terms: number };
  /** One row for each recent scan. It counts towards its day unless all of its attempts failed. */
  scan_usage: {
    user_id: string;
    fingerprint: string;
    day: number;
    attempts: number;
    failures: number;
  };
}
