import { launch, linkTo, serve } from '../support/whole-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { sessionKeeper } from '../../src/api/http';
import { queryClient } from '../../src/api/query-client';
import { sessionVault } from '../../src/api/session-vault';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { openConversation } from '../../src/navigation/actions';
import { useRunningClient } from '../../src/stores/running-client';
import { unsentFilesOf } from '../../src/stores/unsent-files';
import { fakeHttp } from '../support/fake-http';
import { press, type } from '../support/gestures';
import { ME, page, SERVER, SESSION, TOKENS } from '../support/records';

test('a self-hoster enters a server, signs in by code and lands on Sites', async () => {
  const calls = serve({ 'GET /sites': () => page([]) });
  launch();
  await press('Change server');
  await type('Server address', 'own.example/app');
  await type('Email', 'maya@example.com');
  await press('Email me a link');
  await type('Code', '1234 5678');
  await press('Sign in');

  await screen.findByText('No sites yet');
  const elsewhere = calls.filter(({ server }) => server !== 'https://own.example');
  expect(new Set(elsewhere.map(({ route }) => route))).toEqual(new Set(['GET /auth/options']));
  expect(await sessionVault.read()).toEqual({
    server: 'https://own.example',
    me: ME,
    tokens: TOKENS,
  });
});

test('Google is offered by the server that has it, and a closed page can be opened again', async () => {
  const own = 'https://own.example';
  const calls = serve({
    'GET /auth/options': ({ server }) => (server === own ? { googleClientId: 'web' } : {}),
    'POST /auth/google/start': () => ({ url: 'https://consent.example', ticket: 'ticket' }),
    'POST /auth/google': () => TOKENS,
  });
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockResolvedValueOnce({ type: 'success', url: 'livechat://google#google=a.b.c' });
  launch();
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
  expect(await sessionVault.read()).toEqual({ server: own, me: ME, tokens: TOKENS });
  expect(calls.filter(({ route }) => route === 'POST /auth/google')).toMatchObject([
    { server: own, body: { idToken: 'a.b.c', ticket: 'ticket', locale: 'en' } },
  ]);
  expect(new Set(calls.map(({ server }) => server))).toEqual(new Set([SERVER, own]));
});

test('a link that starts the app signs in and lands on the Inbox, with its count', async () => {
  serve();
  launch({ link: linkTo('sign-in', 'abc') });
  await screen.findByRole('tab', { name: 'Inbox · 3', selected: true });
  expect(await screen.findByText('Lucía M.')).toBeOnTheScreen();
});

test('a link to another server asks before that server is contacted', async () => {
  const calls = serve();
  launch({ link: linkTo('sign-in', 'abc', 'https://other.example') });
  await screen.findByText(/This link is for the server at https:\/\/other\.example/);
  await press('Cancel');
  expect(await screen.findByText(SERVER)).toBeOnTheScreen();
  const asked = calls.map(({ server, route }) => `${server} ${route}`);
  expect(new Set(asked)).toEqual(new Set([`${SERVER} GET /auth/options`]));
});

test('a link is not spent twice when the network fails just after it was accepted', async () => {
  serve({ 'GET /me': undefined });
  launch({ link: linkTo('sign-in', 'abc') });
  await screen.findByText(/reach the server/);
  serve({ 'POST /auth/email/verify': undefined });
  await press('Retry');
  expect(await screen.findByText('Lucía M.')).toBeOnTheScreen();
});

test('a conversation asked for before the app is up opens, and Back leads to the Inbox', async () => {
  serve();
  await sessionKeeper.replace(SESSION);
  openConversation('conversation-1');
  launch();
  await screen.findByLabelText('Reply');
  await press('Back');
  expect(await screen.findByRole('tab', { name: /Inbox/, selected: true })).toBeOnTheScreen();
});

test('offline, the stored session opens, and signing out warns of the queue and wipes it', async () => {
  fakeHttp({});
  await sessionKeeper.replace(SESSION);
  await unsentFilesOf(ME.user.id, 'conversation-1').write(['guide.pdf']);
  launch({ online: false });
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
