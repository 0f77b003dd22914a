export interface JobRow {
  id: string;
  kind: string;
  /** JSON. */
  payload: string;
  dedupeKey: string | null;
  /** When a worker may next claim it. While it runs, this is the end of its lease. */
  runAt: string;
  attempts: number;
}

export interface JobTables {
  jobs: JobRow;
}
