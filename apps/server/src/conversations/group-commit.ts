import { ApiError } from '@live-chat/protocol';

/** Keeps a batch's statements within the databases' parameter limits, and its pause short. */
export const MAX_BATCH = 500;

/** Past this backlog a write is turned away at once, and its client retries. */
const MAX_WAITING = 50_000;

export interface Write {
  /** Writes to one conversation succeed in order or fail together. */
  conversationId: string;
  fail(error: unknown): void;
}

const isUnavailable = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'unavailable';

/**
 * Commits writes one batch at a time, in the order they were added. Whatever arrives during a
 * commit forms the next batch, so a busy server syncs the disk once for many writes and a quiet
 * one waits for nothing.
 */
export class GroupCommit<Item extends Write> {
  private readonly waiting: Item[] = [];
  private draining: Promise<void> | null = null;

  /** `commit` stores all of a batch and answers its writers, or stores none of it and throws. */
  constructor(private readonly commit: (batch: Item[]) => Promise<void>) {}

  add(write: Item): void {
    if (this.waiting.length >= MAX_WAITING) {
      write.fail(new ApiError('unavailable', 'The server is busy. Try again shortly.'));
      return;
    }
    this.waiting.push(write);
    this.draining ??= this.drain();
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    do {
      // Lets the event loop read every socket that has something to say.
      await new Promise(setImmediate);
      await this.commitOrIsolate(this.waiting.splice(0, MAX_BATCH));
    } while (this.waiting.length > 0);
    this.draining = null;
  }

  /** Halves a failed batch until the conversation at fault stands alone. */
  private async commitOrIsolate(batch: Item[]): Promise<void> {
    try {
      await this.commit(batch);
    } catch (error) {
      const ids = [...new Set(batch.map((write) => write.conversationId))];
      if (ids.length === 1 || isUnavailable(error)) {
        for (const write of batch) write.fail(error);
        return;
      }
      const firstHalf = new Set(ids.slice(0, ids.length / 2));
      await this.commitOrIsolate(batch.filter((write) => firstHalf.has(write.conversationId)));
      await this.commitOrIsolate(batch.filter((write) => !firstHalf.has(write.conversationId)));
    }
  }
}
