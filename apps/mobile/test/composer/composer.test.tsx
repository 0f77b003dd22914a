import { LIMITS } from '@live-chat/protocol';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Composer } from '../../src/screens/conversation/composer/Composer';
import { KeyboardFrame } from '../../src/screens/conversation/composer/KeyboardFrame';
import { aConversation, aSite } from '../support/records';
import { renderSignedIn } from '../support/render';

const conversations = [aConversation(), aConversation({ id: 'conversation-2' })];
const composer = (id = 'conversation-1') => <Composer conversationId={id} placeholder="Reply" />;
const open = (options = {}) => renderSignedIn(composer(), { conversations, ...options });

const box = () => screen.getByLabelText('Reply');
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('Send empties the box at once and leaves it ready for the next reply', async () => {
  const { wire, client } = await open();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  fireEvent.changeText(box(), 'It ships today');
  press('Send');
  expect(box()).toHaveDisplayValue('');
  expect(client.outbox.entries).toMatchObject([{ text: 'It ships today' }]);
  fireEvent.changeText(box(), 'By post');

  await waitFor(() => expect(wire.payloads('message:send')).toHaveLength(1));
  expect(box()).toHaveDisplayValue('By post');
});

test('each conversation has its own draft', async () => {
  const { rerender } = await open();
  fireEvent.changeText(box(), 'For Lucía');

  rerender(composer('conversation-2'));
  expect(box()).toHaveDisplayValue('');
  rerender(composer());
  expect(box()).toHaveDisplayValue('For Lucía');
});

test('typing is signalled by a keystroke, not by the focus', async () => {
  const { wire } = await open();
  fireEvent(box(), 'focus');
  expect(wire.payloads('typing')).toEqual([]);

  fireEvent.changeText(box(), 'Y');
  expect(wire.payloads('typing')).toEqual([{ conversationId: 'conversation-1', active: true }]);
});

test('text over the limit is kept whole, with an error', async () => {
  const { client } = await open();
  const text = 'a'.repeat(LIMITS.messageText + 1);
  fireEvent.changeText(box(), text);
  press('Send');

  expect(screen.getByText('Too long to send: 4001 of 4000 characters.')).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue(text);
  expect(client.outbox.entries).toEqual([]);
});

test('a reply that cannot be stored stays in the box, with an error', async () => {
  const { storage, wire } = await open();
  storage.isFull = true;
  fireEvent.changeText(box(), 'It ships today');
  press('Send');

  await screen.findByText(/could not save the reply/);
  expect(box()).toHaveDisplayValue('It ships today');
  expect(wire.payloads('message:send')).toEqual([]);
});

test('an emoji replaces the selection, and the next one follows it', async () => {
  await open();
  fireEvent.changeText(box(), 'Hi there Tom');
  fireEvent(box(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 8 } } });

  press('Emoji');
  press('👋');
  press('😊');

  expect(box()).toHaveDisplayValue('Hi 👋😊 Tom');
  expect(box()).toHaveProp('selection', { start: 7, end: 7 });
});

test('a site that turns read-only says why, and its draft waits', async () => {
  const { server, wire } = await open();
  const setReadOnly = (readOnly: boolean) =>
    act(async () => {
      server.sites = [aSite({ readOnly })];
      wire.receive('sites:update');
    });
  fireEvent.changeText(box(), 'Half a thought');

  await setReadOnly(true);
  await screen.findByText(/over the plan’s limit, so it is read-only/);
  expect(screen.queryByLabelText('Reply')).toBeNull();

  await setReadOnly(false);
  expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('Half a thought');
});

test.each([
  ['the home bar while the keyboard is closed', 0, 34],
  ['the keyboard, which covers the home bar', -336, 336],
])('the frame ends above %s', async (_, offset, paddingBottom) => {
  jest.mocked(useReanimatedKeyboardAnimation).mockReturnValue({ height: { value: offset } });
  await renderSignedIn(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <KeyboardFrame>
        <View />
      </KeyboardFrame>
    </SafeAreaInsetsContext>,
  );

  expect(screen.root).toHaveStyle({ paddingBottom });
});
