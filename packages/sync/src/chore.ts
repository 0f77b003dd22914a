import { ApiError, isRefusal } from '@live-chat/protocol';
import { Alarm, backoffDelay } from './timing';

/**
 * Work that must get done: it runs one at a time, runs again if asked meanwhile, and is retried
 * with backoff for as long as the link is up. Whoever owns it asks again on reconnecting.
 */
export class Chore {
  private running: Promise<void> | undefined;
  private isWanted = false;
  private failures = 0;
  private readonly retry = new Alarm(() => {
    if (this.link.isOnline) void this.run();
  });

  constructor(
    private readonly link: { readonly isOnline: boolean },
    private readonly work: () => Promise<void>,
  ) {}

  /** Never rejects: the work itself records what the screen should say about a failure. */
  run(): Promise<void> {
    this.isWanted = true;
    this.running ??= this.runWhileWanted();
    return this.running;
  }

  private async runWhileWanted(): Promise<void> {
    while (this.isWanted) {
      this.isWanted = false;
      this.retry.cancel();
      // Deferred, so that `running` is set before the work can ask for another run.
      await Promise.resolve()
        .then(this.work)
        .then(
          () => (this.failures = 0),
          (error: unknown) => this.retryLater(error),
        );
    }
    this.running = undefined;
  }

  private retryLater(error: unknown): void {
    if (isRefusal(error) || !this.link.isOnline) return;
    const askedDelay = error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
    this.retry.reset(askedDelay + backoffDelay(this.failures++));
  }
}
