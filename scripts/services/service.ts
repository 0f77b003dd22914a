/** A real server that the full tests run against. */
export interface Service {
  name: string;
  /** Starts it on loopback, with its files in an empty folder that is removed afterwards. */
  start: (folder: string) => Promise<RunningService>;
}

export interface RunningService {
  /** Tells the tests where it is. */
  env: Record<string, string>;
  stop: () => Promise<unknown>;
}
