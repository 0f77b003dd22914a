import { ApiError } from '@live-chat/protocol';
import type { Context } from '../context';

/** Refuses a sender who is past the limit, however many sockets they have opened on this node. */
type Throttle = (senderId: string, event: string) => void;

export function createThrottle(
  { settings, now }: Context,
  { max, timeWindow }: { max: number; timeWindow: number },
): Throttle {
  const counts = new Map<string, number>();
  let windowEnd = 0;
  return (senderId, event) => {
    if (!settings.rateLimits) return;
    const time = now().getTime();
    if (time >= windowEnd) {
      counts.clear();
      windowEnd = time + timeWindow;
    }
    const key = `${senderId} ${event}`;
    const count = counts.get(key) ?? 0;
    if (count >= max)
      throw new ApiError('rate_limited', 'Too many messages. Wait a little.', windowEnd - time);
    counts.set(key, count + 1);
  };
}
