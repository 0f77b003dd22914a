import { ApiError } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { isOutage, storageUnavailable } from '../db/outage';
import { transact } from '../db/transaction';
import type { Batch, Change } from './change';
import { noSuchConversation, type Draft } from './draft';
import { GroupCommit, MAX_BATCH, type Write } from './group-commit';
import { loadBatch } from './load-batch';
import { saveDrafts } from './save-drafts';

/**
 * Runs inside the transaction, once for each conversation that changed. It queues jobs for what
 * the draft added or amended, and does nothing slow: every send in the batch waits for it.
 */
export type FollowUp = (tx: Tx, draft: Draft) => Promise<void>;

/** The same, but once for all the conversations of a commit, and after their own follow-ups. */
export type BatchFollowUp = (tx: Tx, drafts: Draft[]) => Promise<void>;

interface PendingChange extends Write {
  change: Change<unknown>;
  /** Applies the change, and returns what tells its caller once that is safe. */
  prepare(draft: Draft, batch: Batch): Promise<() => void>;
}

interface Outcome {
  changed: Draft[];
  answers: (() => void)[];
}

/** The one way in for every change to a conversation or its visitor. */
export class ConversationWriter {
  private readonly followUps: FollowUp[] = [];
  private readonly batchFollowUps: BatchFollowUp[] = [];
  private readonly queue = new GroupCommit<PendingChange>((pending) => this.commit(pending));

  /** `announce` is called after each commit, in the order of the commits. */
  constructor(
    private readonly context: Context,
    private readonly announce: (draft: Draft) => void,
  ) {}

  addFollowUp(followUp: FollowUp): void {
    this.followUps.push(followUp);
  }

  addBatchFollowUp(followUp: BatchFollowUp): void {
    this.batchFollowUps.push(followUp);
  }

  /** Settles once the change is on disk. Changes take effect in the order of the calls. */
  write<Result>(change: Change<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queue.add({
        conversationId: change.conversationId,
        change,
        fail: reject,
        async prepare(draft, batch) {
          const result = await change.apply(draft, batch);
          return () => resolve(result);
        },
      });
    });
  }

  /** For upkeep of any size: a batch at a time, so that people's sends get in between. */
  async writeAll(changes: Change<void>[]): Promise<void> {
    for (let start = 0; start < changes.length; start += MAX_BATCH) {
      await Promise.all(
        changes.slice(start, start + MAX_BATCH).map((change) => this.write(change)),
      );
    }
  }

  idle(): Promise<void> {
    return this.queue.idle();
  }

  private async commit(pending: PendingChange[]): Promise<void> {
    const progress = { hasBegun: false };
    const { changed, answers } = await transact(this.context.db, (tx) => {
      progress.hasBegun = true;
      return this.store(tx, pending);
    }).catch((err: unknown) => {
      if (progress.hasBegun && !isOutage(err)) throw err;
      this.context.log.error({ err }, 'The database could not be reached');
      throw storageUnavailable();
    });
    for (const draft of changed) this.announce(draft);
    for (const answer of answers) answer();
  }

  private async store(tx: Tx, pending: PendingChange[]): Promise<Outcome> {
    const changes = pending.map(({ change }) => change);
    const { drafts, batch } = await loadBatch(tx, changes, this.context.now());
    const answers: Outcome['answers'] = [];
    for (const item of pending) {
      answers.push(await prepareOrRefuse(item, drafts.get(item.conversationId), batch));
    }
    const changed = [...drafts.values()].filter((draft) => draft.isChanged);
    await saveDrafts(tx, changed);
    for (const draft of changed) {
      for (const followUp of this.followUps) await followUp(tx, draft);
    }
    for (const followUp of this.batchFollowUps) await followUp(tx, changed);
    return { changed, answers };
  }
}

/** A refusal also waits for the commit, since it may rest on a neighbour that is rolled back. */
async function prepareOrRefuse(
  item: PendingChange,
  draft: Draft | undefined,
  batch: Batch,
): Promise<() => void> {
  try {
    if (!draft) throw noSuchConversation();
    return await item.prepare(draft, batch);
  } catch (error) {
    if (error instanceof ApiError) return () => item.fail(error);
    throw error;
  }
}
