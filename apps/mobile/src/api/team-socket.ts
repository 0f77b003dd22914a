import { WIRE_OPTIONS, type Host } from '@live-chat/sync';
import { io } from 'socket.io-client';
import { sessionKeeper } from './http';
import type { ActiveSession } from './session';

/** A socket that offers the newest token each time it connects. */
export function teamSocket(session: ActiveSession): Pick<Host, 'wire' | 'renewToken'> {
  const { origin, pathname } = new URL(`${session.server}/socket.io/`);
  let offered = session;
  return {
    wire: io(origin, {
      ...WIRE_OPTIONS,
      path: pathname,
      auth: (answer) => {
        offered = sessionKeeper.current();
        answer({ token: offered.tokens.sessionToken });
      },
    }),
    renewToken: () => sessionKeeper.renewAfterRefusal(offered),
  };
}
