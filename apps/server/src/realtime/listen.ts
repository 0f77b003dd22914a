import type { ClientEvents, Message, SendAck } from '@live-chat/protocol';
import type { ExtendedError } from 'socket.io';
import { toApiError } from '../http/errors';
import type { Log } from '../log';

interface Listenable {
  on(event: keyof ClientEvents, listener: (...parts: unknown[]) => void): unknown;
}

/** Each handler validates its input. One that writes does so before it awaits, to keep order. */
interface Handlers {
  /** Refuses the event if its sender is past the rate limit. */
  throttle(event: keyof ClientEvents): void;
  send(input: unknown): Promise<Message>;
  typing(input: unknown): Promise<void>;
  seen(input: unknown): Promise<void>;
}

const isAcknowledger = (part: unknown): part is (ack: SendAck) => void =>
  typeof part === 'function';

/** Whatever a client sends, the worst that follows is a refusal. */
export function listen(socket: Listenable, log: Log, handlers: Handlers): void {
  const answer = async (parts: unknown[]): Promise<void> => {
    let ack: SendAck;
    try {
      handlers.throttle('message:send');
      ack = { ok: true, message: await handlers.send(parts[0]) };
    } catch (error) {
      ack = { ok: false, error: toApiError(error, log).toJSON() };
    }
    parts.find(isAcknowledger)?.(ack);
  };
  // Signals get no answer, so a refused one is dropped. `toApiError` logs a fault.
  const heed = async (signal: 'typing' | 'seen', input: unknown): Promise<void> => {
    try {
      handlers.throttle(signal);
      await handlers[signal](input);
    } catch (error) {
      toApiError(error, log);
    }
  };
  socket.on('message:send', (...parts) => void answer(parts));
  socket.on('typing', (input) => void heed('typing', input));
  socket.on('seen', (input) => void heed('seen', input));
}

interface Handshaking<Identity> {
  handshake: { auth: Record<string, unknown> };
  data: Identity;
}

/** Middleware that keeps who a socket is in its `data`, or refuses it with an ErrorBody. */
export function admitting<Identity>(
  log: Log,
  identify: (token: unknown) => Promise<Identity>,
): (socket: Handshaking<Identity>, next: (refusal?: ExtendedError) => void) => void {
  return (socket, next) => {
    identify(socket.handshake.auth.token).then(
      (identity) => {
        socket.data = identity;
        next();
      },
      (error: unknown) => {
        const data = toApiError(error, log).toJSON();
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  };
}
