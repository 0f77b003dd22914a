import type { Db } from '../db/database';
import type { ChannelPostRow } from '../db/tables/developer';
import type { Post } from './post-text';

const POSTS_PER_READ = 30;

export type WaitingPost = Post & Pick<ChannelPostRow, 'seq' | 'createdAt'>;

/** The oldest of a channel's posts, each with the visitor's last words before its event. */
export function waitingPosts(db: Db, channelId: string): Promise<WaitingPost[]> {
  return db
    .selectFrom('channelPosts as post')
    .innerJoin('visitors', 'visitors.id', 'post.conversationId')
    .innerJoin('sites', 'sites.id', 'visitors.siteId')
    .select(['post.conversationId', 'post.seq', 'post.event', 'post.createdAt'])
    .select(['sites.name as siteName', 'visitors.name as visitorName'])
    .select((eb) =>
      eb
        .selectFrom('messages')
        .select('text')
        .whereRef('messages.conversationId', '=', 'post.conversationId')
        .whereRef('messages.seq', '<=', 'post.seq')
        .where('sender', '=', 'visitor')
        .orderBy('messages.seq', 'desc')
        .limit(1)
        .$asScalar()
        .$notNull()
        .as('text'),
    )
    .where('post.channelId', '=', channelId)
    .orderBy('post.createdAt')
    .orderBy('post.conversationId')
    .orderBy('post.seq')
    .limit(POSTS_PER_READ)
    .execute();
}

export async function dropPosts(db: Db, channelId: string, posts: WaitingPost[]): Promise<void> {
  await db
    .deleteFrom('channelPosts')
    .where((eb) =>
      eb.or(posts.map(({ conversationId, seq }) => eb.and({ conversationId, seq, channelId }))),
    )
    .execute();
}

/** With no moment, all of them. */
export async function dropPostsBefore(db: Db, channelId: string, moment?: string): Promise<void> {
  const all = db.deleteFrom('channelPosts').where('channelId', '=', channelId);
  await (moment === undefined ? all : all.where('createdAt', '<', moment)).execute();
}
