import { launch, linkTo, serve } from '../support/whole-app';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState, BackHandler } from 'react-native';
import { sessionKeeper } from '../../src/api/http';
import { openConversation } from '../../src/navigation/actions';
import { press } from '../support/gestures';
import { SESSION } from '../support/records';

const inbox = () => screen.findByRole('tab', { name: /Inbox/, selected: true });

beforeEach(() => jest.clearAllMocks());

async function launchSignedIn(options) {
  const calls = serve();
  await sessionKeeper.replace(SESSION);
  const app = launch(options);
  await screen.findByText('Lucía M.');
  return { ...app, calls };
}

test('a link that arrives while the app runs signs in', async () => {
  serve();
  launch();
  await screen.findByLabelText('Email');
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url: linkTo('sign-in', 'abc') }));
  expect(await inbox()).toBeOnTheScreen();
});

test('the link that signed in is passed over when the system delivers it again', async () => {
  const calls = serve();
  const link = linkTo('sign-in', 'abc');
  const firstRun = launch({ link });
  await inbox();
  firstRun.unmount();

  launch({ link });
  await inbox();
  expect(calls.filter(({ route }) => route === 'POST /auth/email/verify')).toHaveLength(1);
});

test('the system’s Back closes the sidebar, then a conversation, and only then the app', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const back = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  await launchSignedIn();

  await press('Menu');
  await screen.findByRole('button', { name: 'Sign out' });
  expect(await back()).toBe(true);
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen(),
  );

  act(() => openConversation('conversation-1'));
  await screen.findByLabelText('Reply');
  expect(await back()).toBe(true);
  await inbox();
  expect(await back()).toBe(false);
});

test('coming back to the front fetches what was missed', async () => {
  const { calls } = await launchSignedIn();
  await act(async () => {});
  calls.length = 0;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('active')));
  await waitFor(() => expect(calls.map(({ route }) => route)).toContain('GET /conversations'));
});

test('a change of network dials again, and a report of the same one does not', async () => {
  const { wire } = await launchSignedIn();
  const dial = jest.spyOn(wire, 'connect');
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ['wifi', 'wifi', 'cellular']) {
    await act(async () => report({ isConnected: true, type }));
  }
  expect(dial).toHaveBeenCalledTimes(1);
});
