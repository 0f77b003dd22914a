import type { Locale } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { ChannelRow } from '../db/tables/developer';
import { transact } from '../db/transaction';
import type { Enqueue } from '../jobs/job-queue';
import { DAY_MS, HOUR_MS, isoAfter, MINUTE_MS, SECOND_MS } from '../time';
import { urlOf } from './channels';
import { postText } from './post-text';
import { dropPosts, dropPostsBefore, waitingPosts, type WaitingPost } from './waiting-posts';
import { callWebhook, type Attempt } from './webhook';

/** Discord takes 2,000 characters a payload, and Slack one payload a second. */
const PAYLOAD_LENGTH = 1900;
const MIN_PAUSE_MS = SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_ASKED_PAUSE_MS = HOUR_MS;
const GIVE_UP_MS = DAY_MS;

/** The first text, and as many more as fit. */
function fitting(texts: string[]): string[] {
  let length = 0;
  return texts.filter((text, index) => {
    length += text.length + '\n\n'.length;
    return index === 0 || length <= PAYLOAD_LENGTH;
  });
}

/** Waiting as long as a post has already waited doubles the pause at each failure. */
function pauseAfter({ result, retryAfterMs }: Attempt, oldest: WaitingPost): number {
  const waitedMs = Date.parse(result.at) - Date.parse(oldest.createdAt);
  const backoffMs = result.outcome === 'failed' ? Math.min(waitedMs, MAX_BACKOFF_MS) : 0;
  return Math.max(MIN_PAUSE_MS, backoffMs, Math.min(retryAfterMs, MAX_ASKED_PAUSE_MS));
}

/**
 * Sends each channel's waiting posts in order, several to a payload. One job serves a channel, so
 * a busy shop with a slow receiver holds one place in the job queue and no more.
 */
export class Poster {
  private readonly enqueue: Enqueue<string>;

  constructor(private readonly context: Context) {
    this.enqueue = context.jobs.define('post-to-channel', (id, { signal }) => this.run(id, signal));
  }

  book(tx: Tx, channelId: string, delayMs = 0): Promise<void> {
    return this.enqueue(tx, channelId, { dedupeKey: channelId, delayMs });
  }

  private findChannel(id: string): Promise<(ChannelRow & { locale: Locale }) | undefined> {
    return this.context.db
      .selectFrom('channels')
      .innerJoin('accounts', 'accounts.id', 'channels.accountId')
      .innerJoin('users', 'users.id', 'accounts.ownerUserId')
      .selectAll('channels')
      .select('users.locale')
      .where('channels.id', '=', id)
      .executeTakeFirst();
  }

  private async run(id: string, signal: AbortSignal): Promise<void> {
    const { db, now, publicUrl } = this.context;
    const channel = await this.findChannel(id);
    const url = channel && urlOf(this.context, channel);
    if (!url) return dropPostsBefore(db, id);
    await dropPostsBefore(db, id, isoAfter(now(), -GIVE_UP_MS));
    const posts = await waitingPosts(db, id);
    const [oldest] = posts;
    if (!oldest) return;
    const pauseLeftMs = channel.pausedUntil ? Date.parse(channel.pausedUntil) - now().getTime() : 0;
    if (pauseLeftMs > 0) return transact(db, (tx) => this.book(tx, id, pauseLeftMs));

    const texts = fitting(posts.map((post) => postText(post, channel.locale, publicUrl())));
    const attempt = await callWebhook(this.context, url, texts.join('\n\n'), signal);
    const pauseMs = pauseAfter(attempt, oldest);
    await transact(db, async (tx) => {
      if (attempt.result.outcome !== 'failed')
        await dropPosts(tx, id, posts.slice(0, texts.length));
      await tx
        .updateTable('channels')
        .set({ lastResult: JSON.stringify(attempt.result), pausedUntil: isoAfter(now(), pauseMs) })
        .where('id', '=', id)
        // The owner may have given another address meanwhile.
        .where('sealedUrl', '=', channel.sealedUrl)
        .execute();
      await this.book(tx, id, pauseMs);
    });
  }
}
