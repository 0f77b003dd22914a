import { ApiError, LIMITS } from '@live-chat/protocol';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { sessionKeeper } from '../../src/api/http';
import { AgentScreen } from '../../src/screens/agent/AgentScreen';
import { fakeHttp } from '../support/fake-http';
import { page, SESSION } from '../support/records';
import { renderSignedIn } from '../support/render';

jest.mock('../../src/navigation/actions');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// A phone's own, which takes a file by its address.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function addSource(handlers) {
  await sessionKeeper.replace(SESSION);
  const calls = fakeHttp({ 'GET /sites/site-1/sources': () => page([]), ...handlers });
  await renderSignedIn(<AgentScreen siteId="site-1" />);
  await screen.findByText(/No sources yet/);
  press('Add a source');
  return () => calls.filter(({ route }) => route.startsWith('POST'));
}

function pickFile(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.csv', name: 'a.csv', size }] });
  press(/^Product file/);
}

test('a refused file is explained in the app’s own words', async () => {
  await addSource({
    'POST /sites/site-1/sources/file': () => {
      throw new ApiError('invalid_input', 'No', undefined, {
        code: 'file_open_quote',
        detail: '7',
      });
    },
  });
  pickFile(100);
  await screen.findByText('A quotation mark on line 7 is never closed.');
});

test('a file that is too large is not sent', async () => {
  const posts = await addSource({});
  pickFile(LIMITS.attachmentBytes + 1);
  await screen.findByText('A file can be 10 MB at most.');
  expect(posts()).toEqual([]);
});

test('a store needs both its keys or none, and a failed call keeps what was typed', async () => {
  const posts = await addSource({});
  press(/^WooCommerce/);
  type('Consumer key', 'ck_1');
  press('Connect');
  await screen.findByText('Paste both the key and the secret, or neither.');

  type('Consumer secret', 'cs_1');
  press('Connect');
  await waitFor(() => expect(posts()).toHaveLength(1));
  expect(posts()[0].body).toEqual({
    kind: 'woocommerce',
    url: 'https://linen.example',
    consumerKey: 'ck_1',
    consumerSecret: 'cs_1',
  });
  await screen.findByText(/Can’t reach the server/);
  expect(screen.getByLabelText('Consumer secret')).toHaveDisplayValue('cs_1');
});
