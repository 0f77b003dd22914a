import { fireEvent, screen } from '@testing-library/react-native';
import { sessionKeeper } from '../../src/api/http';
import { BubbleScreen } from '../../src/screens/sites/BubbleScreen';
import { fakeHttp } from '../support/fake-http';
import { aSite, SESSION } from '../support/records';
import { renderSignedIn } from '../support/render';

jest.mock('../../src/navigation/actions');

const save = () => screen.getByRole('button', { name: 'Save' });
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const open = (id) => renderSignedIn(<BubbleScreen siteId={id} />, { sites: [aSite({ id })] });

beforeEach(async () => {
  await sessionKeeper.replace(SESSION);
});

test('names a bad colour and a long welcome, then saves any colour as hex', async () => {
  const calls = fakeHttp({ 'PATCH /sites/a': () => aSite() });
  await open('a');
  type('Colour', 'tea');
  type('Welcome message', 'x'.repeat(301));
  expect(screen.getByText('Enter a colour such as #2563EB.')).toBeOnTheScreen();
  expect(screen.getByText('This has 301 characters. Shorten it to 300.')).toBeOnTheScreen();
  expect(save()).toBeDisabled();

  type('Colour', 'teal');
  type('Welcome message', ' Hello ');
  fireEvent.press(screen.getByRole('radio', { name: 'Neo' }));
  fireEvent.press(save());
  await screen.findByText(/^Saved/);
  expect(calls[0].body).toEqual({ bubbleStyle: 'neo', color: '#008080', welcomeMessage: 'Hello' });
});

test('what was typed outlasts a failed save and a visit to another screen', async () => {
  fakeHttp({});
  const { unmount } = await open('b');
  type('Welcome message', 'Welcome to the shop');
  fireEvent.press(save());
  await screen.findByText('Can’t reach the server. Check your connection.');
  unmount();

  await open('b');
  expect(screen.getByDisplayValue('Welcome to the shop')).toBeOnTheScreen();
  expect(screen.getByText('Not saved yet.')).toBeOnTheScreen();
});
