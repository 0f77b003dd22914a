import { ApiError, type Channel } from '@live-chat/protocol';
import { readMe } from '../accounts/users';
import type { Context } from '../context';
import { readChannel, type ChannelOfUser } from './channels';
import { CHANNEL_STRINGS } from './strings';
import { callWebhook } from './webhook';

/** Tries once and at once, since the owner is waiting to see the result. */
export async function sendTest(context: Context, target: ChannelOfUser): Promise<Channel> {
  const { db, now } = context;
  const channel = await readChannel(context, target);
  if (channel.url === null) throw new ApiError('conflict', 'This channel has no URL to post to');
  const { user } = await readMe(db, target.userId, now());
  const { result } = await callWebhook(context, channel.url, CHANNEL_STRINGS[user.locale].test);
  await db
    .updateTable('channels')
    .set({ lastResult: JSON.stringify(result) })
    .where('id', '=', channel.id)
    .execute();
  return { ...channel, lastResult: result };
}
