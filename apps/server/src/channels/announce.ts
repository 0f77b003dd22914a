import type { ChannelAlert } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Namespaces } from '../realtime/namespaces';
import { userRoom } from '../realtime/rooms';

declare module '../context' {
  interface ServerEvents {
    'channel:entry': [ownerUserId: string, alert: ChannelAlert];
  }
}

/** Every node hears the event, so each tells its own sockets alone. */
export function announceChannelEntries({ events }: Context, { team }: Namespaces): void {
  events.on('channel:entry', (userId, alert) => {
    team.local.to(userRoom(userId)).emit('channel:entry', alert);
  });
}
