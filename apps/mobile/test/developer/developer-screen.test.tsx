import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { sessionKeeper } from '../../src/api/http';
import { DeveloperScreen } from '../../src/screens/developer/DeveloperScreen';
import { fakeHttp } from '../support/fake-http';
import { press, type } from '../support/gestures';
import { page, SESSION } from '../support/records';
import { renderSignedIn } from '../support/render';

jest.mock('../../src/navigation/actions');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const createdAt = '2026-01-06T10:00:00.000Z';

async function open() {
  const keys = [];
  const channels = [];
  await sessionKeeper.replace(SESSION);
  const calls = fakeHttp({
    'GET /api-keys': () => page(keys),
    'POST /api-keys': ({ body }) => {
      keys.push({ ...body, id: 'key-1', prefix: 'lc_ab', createdAt });
      return { ...keys[0], secret: 'lc_abcdef' };
    },
    'DELETE /api-keys/key-1': () => void keys.pop(),
    'GET /channels': () => page(channels),
    'POST /channels': ({ body }) => {
      const inboundUrl = 'https://chat.example/hooks/secret';
      channels.push({ ...body, id: 'channel-1', inboundUrl, lastResult: null, createdAt });
      return channels[0];
    },
    'POST /channels/channel-1/test': () =>
      (channels[0].lastResult = { outcome: 'refused', status: 404, at: createdAt }),
    'GET /channels/channel-1/entries': () => page([{ id: 'entry-1', text: 'Paid', createdAt }]),
  });
  await renderSignedIn(<DeveloperScreen />);
  return () => calls.filter(({ route }) => !route.startsWith('GET'));
}

test('a key is shown once, can be copied, and is revoked only after a question', async () => {
  const writes = await open();
  await type('Name of a new key', 'Deploys');
  await press('Create key');
  await press('Copy key');
  expect(setStringAsync).toHaveBeenCalledWith('lc_abcdef');
  await press('I have saved it');
  await waitFor(() => expect(screen.queryByText('lc_abcdef')).not.toBeOnTheScreen());

  await press('Revoke Deploys');
  expect(writes()).toHaveLength(1);
  await press('Revoke');
  expect(await screen.findByText(/No keys yet/)).toBeOnTheScreen();
});

test('a channel needs a web address, and then shows its entries and how a test went', async () => {
  const writes = await open();
  await press('New channel');
  await type('Name', 'Orders');
  await type('Webhook URL', 'hooks');
  await press('Save channel');
  await screen.findByText('Enter an address that starts with https://');
  expect(writes()).toEqual([]);

  await type('Webhook URL', 'https://hooks.example/1');
  await press('Save channel');
  await screen.findByText('Paid');
  expect(writes()[0].body).toMatchObject({ name: 'Orders', url: 'https://hooks.example/1' });
  await press('Send a test');
  expect(await screen.findByText(/Refused\. Check the URL · HTTP 404/)).toBeOnTheScreen();
});
