import { randomUUID } from 'node:crypto';
import {
  ApiError,
  type Channel,
  type ChannelEvent,
  type ChannelResult,
  type ChannelSettings,
} from '@live-chat/protocol';
import { DEVELOPER_LIMITS } from '@live-chat/protocol/schemas';
import { ownedAccountId } from '../access/owned-account';
import { lockAccount } from '../accounts/lock-account';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ChannelRow } from '../db/tables/developer';
import { transact } from '../db/transaction';
import { seal, unseal } from '../identity/seal';

export interface ChannelOfUser {
  userId: string;
  channelId: string;
}

export const noSuchChannel = (): ApiError => new ApiError('not_found', 'There is no such channel');

/** Derived and not stored, so that a copy of the database does not give it away. */
export const inboundSecret = ({ signer }: Context, channelId: string): string =>
  signer.hash(`channel:${channelId}`);

export const eventsOf = ({ events }: Pick<ChannelRow, 'events'>): ChannelEvent[] =>
  JSON.parse(events) as ChannelEvent[];

export const urlOf = ({ signer }: Context, { sealedUrl }: ChannelRow): string | null =>
  sealedUrl && unseal(signer, sealedUrl);

function toChannel(context: Context, row: ChannelRow): Channel {
  const { id, accountId, name, lastResult, createdAt } = row;
  return {
    id,
    accountId,
    name,
    url: urlOf(context, row),
    events: eventsOf(row),
    inboundUrl: `${context.publicUrl()}/hooks/${id}/${inboundSecret(context, id)}`,
    lastResult: lastResult === null ? null : (JSON.parse(lastResult) as ChannelResult),
    createdAt,
  };
}

function ownedRows(db: Db, userId: string): Promise<ChannelRow[]> {
  return db
    .selectFrom('channels')
    .selectAll()
    .where('accountId', '=', ownedAccountId(db, userId))
    .orderBy('createdAt')
    .execute();
}

export async function listChannels(context: Context, userId: string): Promise<Channel[]> {
  return (await ownedRows(context.db, userId)).map((row) => toChannel(context, row));
}

export async function readChannel(context: Context, target: ChannelOfUser): Promise<Channel> {
  const channels = await listChannels(context, target.userId);
  const channel = channels.find(({ id }) => id === target.channelId);
  if (!channel) throw noSuchChannel();
  return channel;
}

export async function createChannel(
  context: Context,
  userId: string,
  { name, url, events }: ChannelSettings,
): Promise<Channel> {
  const row = await transact(context.db, async (tx) => {
    const { id: accountId } = await lockAccount(tx, { ownerUserId: userId });
    const limit = DEVELOPER_LIMITS.channels;
    if ((await ownedRows(tx, userId)).length >= limit)
      throw new ApiError('conflict', `An account holds ${limit} channels at most`);
    return tx
      .insertInto('channels')
      .values({
        id: randomUUID(),
        accountId,
        name,
        sealedUrl: url && seal(context.signer, url),
        events: JSON.stringify(events),
        createdAt: context.now().toISOString(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return toChannel(context, row);
}

export async function changeChannel(
  context: Context,
  target: ChannelOfUser,
  { name, url, events }: Partial<ChannelSettings>,
): Promise<Channel> {
  const before = await readChannel(context, target);
  const isRedirected = url !== undefined && url !== before.url;
  await context.db
    .updateTable('channels')
    .set({
      name: name ?? before.name,
      events: events && JSON.stringify(events),
      ...(isRedirected && {
        sealedUrl: url && seal(context.signer, url),
        lastResult: null,
        pausedUntil: null,
      }),
    })
    .where('id', '=', before.id)
    .execute();
  return readChannel(context, target);
}

/** Its job finds it gone, and drops the posts that were waiting. */
export async function deleteChannel(context: Context, target: ChannelOfUser): Promise<void> {
  const { id } = await readChannel(context, target);
  await context.db.deleteFrom('channels').where('id', '=', id).execute();
}
