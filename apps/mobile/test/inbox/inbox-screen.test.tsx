import { ApiError } from '@live-chat/protocol';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, RefreshControl } from 'react-native';
import { openConversation, openInstall, openNewSite } from '../../src/navigation/actions';
import { InboxScreen } from '../../src/screens/inbox/InboxScreen';
import * as previews from '../../src/screens/inbox/row-preview';
import { aSite, ME } from '../support/records';
import { renderSignedIn } from '../support/render';
import { change, chatWith, emit, setReachable, store, write } from './chats';

jest.mock('../../src/navigation/actions');

const show = (conversations, options = {}) =>
  renderSignedIn(<InboxScreen />, { conversations, ...options });
const row = (name) =>
  screen.getAllByTestId('inbox-row').find((one) => within(one).queryByText(name));
const typing = (fields) => ({
  conversationId: 'Ana',
  active: true,
  memberId: null,
  memberName: null,
  ...fields,
});

afterEach(() => jest.clearAllMocks());

test.each([
  [{ lastMessage: { text: 'Two\nlines' } }, 'Two lines', 'online'],
  [{ lastMessage: { text: '', attachment: 'image' } }, 'Photo', 'online'],
  [{ lastMessage: { sender: 'agent', text: 'In stock' } }, 'Agent: In stock', 'online'],
  [{ lastMessage: { sender: 'member', memberId: ME.user.id, text: 'Hi' } }, 'You: Hi', 'Sent'],
  [
    { lastMessage: { sender: 'member', memberName: 'Sam', text: 'Hi' }, seenByVisitorSeq: 1 },
    'Sam: Hi',
    'Seen',
  ],
  [{ state: 'needs_human', unreadForTeam: 2 }, 'needs human', '2 unread messages'],
  [{ state: 'closed' }, 'closed', 'online'],
])('a row has words for its state and its marks: %j', async (fields, words, mark) => {
  await show([chatWith('Ana', fields)]);
  expect(within(row('Ana')).getByText(words)).toBeOnTheScreen();
  expect(within(row('Ana')).getByLabelText(mark)).toBeOnTheScreen();
});

test('a tap opens the conversation', async () => {
  await show([chatWith('Ana')]);
  fireEvent.press(row('Ana'));
  expect(openConversation).toHaveBeenCalledWith('Ana');
});

test('a row shows a draft, typing, a queued reply and a failed one', async () => {
  const app = await show([chatWith('Ana')]);
  act(() => app.client.drafts.set('Ana', 'We can'));
  expect(row('Ana')).toHaveTextContent(/Draft: We can/);
  await emit(app, 'typing', typing({ sender: 'member', memberId: 'sam', memberName: 'Sam' }));
  expect(row('Ana')).toHaveTextContent(/Sam is typing…/);
  await emit(app, 'typing', typing({ sender: 'visitor' }));
  expect(row('Ana')).toHaveTextContent(/Typing…/);

  await setReachable(app, false);
  await act(() => app.client.sendDraft('Ana'));
  expect(row('Ana')).toHaveTextContent(/Queued: We can/);
  const [{ clientId }] = app.client.outbox.entries;
  act(() => app.client.outbox.amend(clientId, { failure: 'site_read_only' }));
  expect(row('Ana')).toHaveTextContent(/Not sent: We can/);
});

test('an unread row shows both what the visitor wrote and the draft', async () => {
  const app = await show([chatWith('Ana')]);
  act(() => app.client.drafts.set('Ana', 'We can'));
  await write(app, 'Ana', 'Hello?');
  expect(row('Ana')).toHaveTextContent(/Hello\?Draft/);
});

test('a message renders its own row and no other', async () => {
  const app = await show([chatWith('Ana'), chatWith('Ben'), chatWith('Cem')]);
  const rendered = jest.spyOn(previews, 'rowPreview');
  await write(app, 'Ana', 'Up from the bottom');
  expect(app.client.inbox.store.getState().ids).toEqual(['Ana', 'Cem', 'Ben']);
  const renderedIds = new Set(rendered.mock.calls.map(([{ conversation }]) => conversation.id));
  expect([...renderedIds]).toEqual(['Ana']);
  rendered.mockRestore();
});

test('filters and the site picker narrow the list, with live counts', async () => {
  const app = await show(
    [
      chatWith('Ana', { unreadForTeam: 1 }),
      chatWith('Ben', { unreadForTeam: 3, siteId: 'bikes' }),
      chatWith('Cem'),
    ],
    { sites: [aSite(), aSite({ id: 'bikes', name: 'Trail Bikes' })] },
  );
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Unread 2' })));
  expect(screen.getAllByTestId('inbox-row')).toHaveLength(2);

  fireEvent.press(screen.getByRole('button', { name: 'Site' }));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Trail Bikes/ })));
  expect(screen.getByTestId('inbox-row')).toHaveTextContent(/Ben/);
  expect(screen.getByRole('tab', { name: 'Unread 1' })).toBeSelected();

  await emit(app, 'conversation:update', change(app, 'Ben', { unreadForTeam: 0 }));
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  await screen.findByRole('tab', { name: 'Unread' });
});

test('pulling down fetches the list again', async () => {
  const app = await show([chatWith('Ana')]);
  store(app, 'Ben', 'No event was sent');
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
  expect(row('Ben')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('an empty Inbox leads to the snippet, or first to a new site', async () => {
  const { unmount } = await show([]);
  fireEvent.press(screen.getByRole('button', { name: 'Install' }));
  expect(openInstall).toHaveBeenCalledWith('site-1');
  unmount();

  await show([], { sites: [] });
  fireEvent.press(screen.getByRole('button', { name: 'Install' }));
  expect(openNewSite).toHaveBeenCalled();
});

test('a failed fetch is not passed off as an empty list', async () => {
  const app = await show([]);
  app.api.conversations.mockRejectedValueOnce(new ApiError('forbidden', 'No'));
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Unread' })));
  expect(screen.getByText('The conversations could not be loaded.')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('offline, the rows stay but no longer claim that anyone is online', async () => {
  const app = await show([chatWith('Ana')]);
  await setReachable(app, false);
  await screen.findByText(/^Offline/);
  expect(within(row('Ana')).queryByLabelText('online')).toBeNull();
});

test('a denied permission shows a banner that opens the settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await show([]);
  expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('permission is asked for from a tap, not before', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await show([]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
  await waitFor(() => expect(screen.queryByText('Turn on')).not.toBeOnTheScreen());
});
