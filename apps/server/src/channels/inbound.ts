import { randomUUID } from 'node:crypto';
import { LIMITS, type ChannelEntry } from '@live-chat/protocol';
import { DEVELOPER_LIMITS, idSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { Db, Tx } from '../db/database';
import { afterCommit, transact } from '../db/transaction';
import type { App } from '../http/app';
import { RATE_LIMITS } from '../http/rate-limits';
import { isSameSecret } from '../identity/secret';
import { inboundSecret, noSuchChannel } from './channels';
import { readPayload } from './read-payload';
import { shorten } from './shorten';

const MAX_PAYLOAD_BYTES = 64 * 1024;

/** Newest first. */
export function listEntries(db: Db, channelId: string): Promise<ChannelEntry[]> {
  return db
    .selectFrom('channelEntries')
    .select(['id', 'channelId', 'text', 'createdAt'])
    .where('channelId', '=', channelId)
    .orderBy('ordinal', 'desc')
    .execute();
}

/** Needs the channel's lock. Drops the oldest entry of a full channel. */
async function appendEntry(tx: Tx, entry: ChannelEntry): Promise<void> {
  const { last } = await tx
    .selectFrom('channelEntries')
    .select((eb) => eb.fn.max<number | null>('ordinal').as('last'))
    .where('channelId', '=', entry.channelId)
    .executeTakeFirstOrThrow();
  const ordinal = (last ?? 0) + 1;
  await tx
    .insertInto('channelEntries')
    .values({ ...entry, ordinal })
    .execute();
  await tx
    .deleteFrom('channelEntries')
    .where('channelId', '=', entry.channelId)
    .where('ordinal', '<=', ordinal - DEVELOPER_LIMITS.entriesPerChannel)
    .execute();
}

function receive({ db, events, now }: Context, channelId: string, text: string): Promise<void> {
  return transact(db, async (tx) => {
    const channel = await tx
      .selectFrom('channels')
      .select((eb) => [
        'name',
        eb
          .selectFrom('accounts')
          .select('ownerUserId')
          .whereRef('accounts.id', '=', 'channels.accountId')
          .$asScalar()
          .$notNull()
          .as('ownerUserId'),
      ])
      .where('id', '=', channelId)
      .forUpdate()
      .executeTakeFirstOrThrow(noSuchChannel);
    const id = randomUUID();
    const createdAt = now().toISOString();
    await appendEntry(tx, { id, channelId, text: shorten(text, LIMITS.messageText), createdAt });
    const preview = shorten(text, LIMITS.messagePreview);
    const alert = { entryId: id, channelId, channelName: channel.name, preview };
    afterCommit(tx, () => events.emit('channel:entry', channel.ownerUserId, alert));
  });
}

export async function inboundRoute(parent: App, context: Context): Promise<void> {
  await parent.register((app: App, _options, done) => {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, keep) =>
      keep(null, body),
    );
    app.post(
      '/hooks/:channelId/:secret',
      {
        config: { callers: 'anyone', rateLimit: RATE_LIMITS.inboundChannel },
        bodyLimit: MAX_PAYLOAD_BYTES,
        schema: {
          summary: "A channel's secret address, which takes a Slack-style payload and answers ok",
          params: z.object({ channelId: idSchema, secret: z.string() }),
          body: z.string('Send a payload'),
        },
      },
      async ({ params: { channelId, secret }, body }) => {
        if (!isSameSecret(secret, inboundSecret(context, channelId))) throw noSuchChannel();
        await receive(context, channelId, readPayload(body));
        return 'ok';
      },
    );
    done();
  });
}
