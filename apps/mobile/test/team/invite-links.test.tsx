import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { io } from 'socket.io-client';
import { ScriptedWire } from '../../../../packages/sync/test/support/scripted-wire';
import { sessionKeeper } from '../../src/api/http';
import { queryClient } from '../../src/api/query-client';
import { App } from '../../src/App';
import { useChosenServer } from '../../src/stores/chosen-server';
import { fakeHttp } from '../support/fake-http';
import { ME, page } from '../support/records';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('../../src/theme/useLexend', () => ({ useLexend: () => true }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

const SERVER = 'https://chat.example';
const tokens = { sessionToken: 'session', refreshToken: 'refresh' };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function launchWith(path, token) {
  getLinkingURL.mockReturnValue(
    `livechat://${path}?token=${token}&server=${encodeURIComponent(SERVER)}`,
  );
  return render(<App />);
}

const serve = () =>
  fakeHttp({
    'GET /auth/options': () => ({ mailDelivery: 'smtp' }),
    'POST /auth/email/verify': () => tokens,
    'GET /me': () => ME,
    'GET /sites': () => page([]),
    'GET /conversations': () => page([]),
    'GET /conversations/counts': () => page([]),
    'POST /invites/preview': () => ({
      accountId: 'other',
      ownerEmail: 'ana@example.com',
      siteNames: ['Bikes'],
    }),
    'POST /invites/accept': () => ({}),
  });

queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.setMutationDefaults([], { gcTime: Infinity });

beforeEach(async () => {
  io.mockImplementation(() => new ScriptedWire());
  useChosenServer.setState({ server: null });
  await sessionKeeper.replace(null);
  await AsyncStorage.clear();
});

test('on a new phone, an invite names its server and outlasts a restart for the sign-in', async () => {
  const calls = serve();
  const firstRun = launchWith('invite', 'abc');
  await screen.findByText(/This link is for the server at https:\/\/chat\.example/);
  expect(calls).toEqual([]);
  await press('Use this server');
  await screen.findByLabelText('Email');
  firstRun.unmount();

  launchWith('sign-in', 'xyz');
  await screen.findByText('ana@example.com invites you to their team');
  await press('Join the team');
  await screen.findByRole('tab', { name: /Inbox/, selected: true });
  expect(calls.find(({ route }) => route === 'POST /invites/accept')).toMatchObject({
    server: SERVER,
    body: { token: 'abc' },
  });
  await waitFor(async () => expect(await AsyncStorage.getItem('waiting-invite')).toBeNull());
});

test('an invite is not shown to another server that the user is signed in to', async () => {
  const calls = serve();
  await sessionKeeper.replace({ server: 'https://other.example', me: ME, tokens });
  launchWith('invite', 'abc');
  await press('Use this server');
  await screen.findByText(/This invite is for https:\/\/chat\.example/);
  expect(JSON.stringify(calls)).not.toContain('abc');
});
