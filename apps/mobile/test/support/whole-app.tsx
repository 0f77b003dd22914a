// Import this before anything of the app's, which must load with these stand-ins.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { io } from 'socket.io-client';
import { ScriptedWire } from '../../../../packages/sync/test/support/scripted-wire';
import { sessionKeeper } from '../../src/api/http';
import { queryClient } from '../../src/api/query-client';
import { App } from '../../src/App';
import { useChosenServer } from '../../src/stores/chosen-server';
import { fakeHttp } from './fake-http';
import { aConversation, aMessage, aSite, ME, page, SERVER, TOKENS } from './records';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('../../src/theme/useLexend', () => ({ useLexend: () => true }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
}));

// The timers that would collect these keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.setMutationDefaults([], { gcTime: Infinity });

beforeEach(async () => {
  queryClient.clear();
  useChosenServer.setState({ server: SERVER });
  await sessionKeeper.replace(null);
  await AsyncStorage.clear();
});

export const linkTo = (path, token, server = SERVER) =>
  `livechat://${path}?token=${token}&server=${encodeURIComponent(server)}`;

/** Starts the app as a phone does, from its icon or from a link. */
export function launch({ link = null, online = true } = {}) {
  const wire = new ScriptedWire();
  wire.isReachable = online;
  io.mockReturnValue(wire);
  getLinkingURL.mockReturnValue(link);
  return { ...render(<App />), wire };
}

/** A server with one site and one conversation. */
export const serve = (overrides = {}) =>
  fakeHttp({
    'GET /auth/options': () => ({ mailDelivery: 'smtp' }),
    'POST /auth/email/start': () => undefined,
    'POST /auth/email/verify': () => TOKENS,
    'POST /auth/sign-out': () => undefined,
    'GET /me': () => ME,
    'GET /sites': () => page([aSite()]),
    'GET /conversations': () => page([aConversation()]),
    'GET /conversations/counts': () => page([{ siteId: 'site-1', unread: 3, needsHuman: 0 }]),
    'GET /conversations/conversation-1': () => aConversation(),
    'GET /conversations/conversation-1/messages': () => ({ ...page([aMessage(1)]), revision: 1 }),
    ...overrides,
  });
