import { launch, linkTo, serve } from '../support/whole-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { sessionKeeper } from '../../src/api/http';
import { useChosenServer } from '../../src/stores/chosen-server';
import { press } from '../support/gestures';
import { page, SERVER, SESSION } from '../support/records';

const serveInvite = () =>
  serve({
    'GET /sites': () => page([]),
    'POST /invites/preview': () => ({
      accountId: 'other',
      ownerEmail: 'ana@example.com',
      siteNames: ['Bikes'],
    }),
    'POST /invites/accept': () => ({}),
  });

beforeEach(() => useChosenServer.setState({ server: null }));

test('on a new phone, an invite names its server and outlasts a restart for the sign-in', async () => {
  const calls = serveInvite();
  const firstRun = launch({ link: linkTo('invite', 'abc') });
  await screen.findByText(/This link is for the server at https:\/\/chat\.example/);
  expect(calls).toEqual([]);
  await press('Use this server');
  await screen.findByLabelText('Email');
  firstRun.unmount();

  launch({ link: linkTo('sign-in', 'xyz') });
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
  const calls = serveInvite();
  await sessionKeeper.replace({ ...SESSION, server: 'https://other.example' });
  launch({ link: linkTo('invite', 'abc') });
  await press('Use this server');
  await screen.findByText(/This invite is for https:\/\/chat\.example/);
  expect(JSON.stringify(calls)).not.toContain('abc');
});
