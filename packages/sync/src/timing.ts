const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 5000;

/** Doubles with each failure, with jitter so that clients do not all return at once. */
export function backoffDelay(failures: number): number {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures);
  return ceiling / 2 + (Math.random() * ceiling) / 2;
}

/** Holds at most one pending call. */
export class Alarm {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly ring: () => void) {}

  /** Replaces the pending call. */
  reset(delayMs: number): void {
    this.cancel();
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.ring();
    }, delayMs);
  }

  /** Leaves a pending call as it is, so that a stream of requests cannot put it off for ever. */
  ensure(delayMs: number): void {
    if (this.timer === undefined) this.reset(delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
