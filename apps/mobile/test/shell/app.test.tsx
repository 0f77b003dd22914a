import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { io } from 'socket.io-client';
import { ScriptedWire } from '../../../../packages/sync/test/support/scripted-wire';
import { sessionKeeper } from '../../src/api/http';
import { queryClient } from '../../src/api/query-client';
import { sessionVault } from '../../src/api/session-vault';
import { App } from '../../src/App';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { openConversation } from '../../src/navigation/actions';
import { useChosenServer } from '../../src/stores/chosen-server';
import { useRunningClient } from '../../src/stores/running-client';
import { fakeHttp } from '../support/fake-http';
import { aConversation, aMessage, aSite, ME, page } from '../support/records';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('../../src/theme/useLexend', () => ({ useLexend: () => true }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

const SERVER = 'https://chat.example';
const tokens = { sessionToken: 'session', refreshToken: 'refresh' };
const linkTo = (server) => `livechat://sign-in?token=abc&server=${encodeURIComponent(server)}`;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const serve = (overrides = {}) =>
  fakeHttp({
    'GET /auth/options': () => ({ mailDelivery: 'smtp' }),
    'POST /auth/email/start': () => undefined,
    'POST /auth/email/verify': () => tokens,
    'POST /auth/sign-out': () => undefined,
    'GET /me': () => ME,
    'GET /sites': () => page([aSite()]),
    'GET /conversations': () => page([aConversation()]),
    'GET /conversations/counts': () => page([{ siteId: 'site-1', unread: 3, needsHuman: 0 }]),
    'GET /conversations/conversation-1': () => aConversation(),
    'GET /conversations/conversation-1/messages': () => ({ ...page([aMessage(1)]), revision: 1 }),
    ...overrides,
  });

let wire;
queryClient.setMutationDefaults([], { gcTime: Infinity });

beforeEach(async () => {
  wire = new ScriptedWire();
  io.mockImplementation(() => wire);
  getLinkingURL.mockReturnValue(null);
  useChosenServer.setState({ server: SERVER });
  await sessionKeeper.replace(null);
  await AsyncStorage.clear();
});

test('a self-hoster enters a server, signs in by code and lands on Sites', async () => {
  const calls = serve({ 'GET /sites': () => page([]) });
  render(<App />);
  await press('Change server');
  await type('Server address', 'own.example/app');
  await type('Email', 'maya@example.com');
  await press('Email me a link');
  await type('Code', '1234 5678');
  await press('Sign in');

  await screen.findByText('No sites yet');
  const elsewhere = calls.filter(({ server }) => server !== 'https://own.example');
  expect(new Set(elsewhere.map(({ route }) => route))).toEqual(new Set(['GET /auth/options']));
  expect(await sessionVault.read()).toEqual({ server: 'https://own.example', me: ME, tokens });
});

test('Google is offered by the server that has it, and a closed page can be opened again', async () => {
  const own = 'https://own.example';
  const calls = serve({
    'GET /auth/options': ({ server }) => (server === own ? { googleClientId: 'web' } : {}),
    'POST /auth/google/start': () => ({ url: 'https://consent.example', ticket: 'ticket' }),
    'POST /auth/google': () => tokens,
  });
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockResolvedValueOnce({ type: 'success', url: 'livechat://google#google=a.b.c' });
  render(<App />);
  await press('Change server');
  await type('Server address', 'own.ex');
  await type('Server address', 'own.example');
  expect(screen.queryByText('Continue with Google')).toBeNull();
  fireEvent(screen.getByLabelText('Server address'), 'endEditing');

  await press('Continue with Google');
  await waitFor(() =>
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      'https://consent.example',
      'livechat://google',
    ),
  );
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  await screen.findByRole('button', { name: 'Continue with Google', busy: false });
  await press('Continue with Google');

  await screen.findByTestId('inbox-row');
  expect(await sessionVault.read()).toEqual({ server: own, me: ME, tokens });
  expect(calls.filter(({ route }) => route === 'POST /auth/google')).toMatchObject([
    { server: own, body: { idToken: 'a.b.c', ticket: 'ticket', locale: 'en' } },
  ]);
  expect(new Set(calls.map(({ server }) => server))).toEqual(new Set([SERVER, own]));
});

test('a link that starts the app signs in and lands on the Inbox, with its count', async () => {
  serve();
  getLinkingURL.mockReturnValue(linkTo(SERVER));
  render(<App />);
  await screen.findByRole('tab', { name: 'Inbox · 3', selected: true });
  expect(await screen.findByText('Lucía M.')).toBeOnTheScreen();
});

test('a link to another server asks before that server is contacted', async () => {
  const calls = serve();
  getLinkingURL.mockReturnValue(linkTo('https://other.example'));
  render(<App />);
  await screen.findByText(/This link is for the server at https:\/\/other\.example/);
  await press('Cancel');
  expect(await screen.findByText(SERVER)).toBeOnTheScreen();
  const asked = calls.map(({ server, route }) => `${server} ${route}`);
  expect(new Set(asked)).toEqual(new Set([`${SERVER} GET /auth/options`]));
});

test('a link is not spent twice when the network fails just after it was accepted', async () => {
  serve({ 'GET /me': undefined });
  getLinkingURL.mockReturnValue(linkTo(SERVER));
  render(<App />);
  await screen.findByText(/reach the server/);
  serve({ 'POST /auth/email/verify': undefined });
  await press('Retry');
  expect(await screen.findByText('Lucía M.')).toBeOnTheScreen();
});

test('a conversation asked for before the app is up opens, and Back leads to the Inbox', async () => {
  serve();
  await sessionKeeper.replace({ server: SERVER, me: ME, tokens });
  openConversation('conversation-1');
  render(<App />);
  await screen.findByLabelText('Reply');
  await press('Back');
  expect(await screen.findByRole('tab', { name: /Inbox/, selected: true })).toBeOnTheScreen();
});

test('offline, the stored session opens, and signing out warns of the queue and wipes it', async () => {
  fakeHttp({});
  wire.isReachable = false;
  await sessionKeeper.replace({ server: SERVER, me: ME, tokens });
  render(<App />);
  await press('Menu');
  await act(() => useRunningClient.getState().client.sendText('conversation-1', 'Yes'));
  await press('Sign out');
  await screen.findByText('1 reply has not been sent and will be lost.');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByLabelText('Email');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(await sessionVault.read()).toBeNull();
});

test('a screen that throws is replaced by a way to try again', async () => {
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Screen = jest.fn(() => {
    throw new Error('Broken');
  });
  render(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );
  Screen.mockImplementation(() => null);
  await press('Retry');
  expect(screen.toJSON()).toBeNull();
  logging.mockRestore();
});
