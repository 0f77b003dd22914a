import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { openAccountPage, openConversation } from '../../src/navigation/actions';
import { useOpenConversationId } from '../../src/navigation/useOpenConversationId';
import { useVisitorAlerts } from '../../src/notifications/useVisitorAlerts';
import { renderSignedIn } from '../support/render';
import { change, chatWith, emit, setReachable, store, write } from './chats';

jest.mock('../../src/navigation/actions');
jest.mock('../../src/navigation/useOpenConversationId');

function Alerts() {
  useVisitorAlerts();
  return null;
}

const start = (conversations = []) => renderSignedIn(<Alerts />, { conversations });
const requests = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const bodies = () => requests().map(({ content }) => content.body);
const tapOn = (conversationId) => ({
  notification: { request: { content: { data: { conversationId } } } },
});

beforeEach(() => {
  jest.clearAllMocks();
  useOpenConversationId.mockReturnValue(null);
  Notifications.getPresentedNotificationsAsync.mockImplementation(async () =>
    requests().map((request) => ({ request })),
  );
});

test("a visitor's first message raises a notification that shows in the foreground", async () => {
  await write(await start(), 'Ana', 'hi');
  expect(requests()).toEqual([
    {
      identifier: 'Ana/1',
      content: {
        title: 'Ana · Linen & Co',
        body: 'hi',
        sound: true,
        data: { conversationId: 'Ana' },
      },
      trigger: Platform.OS === 'android' ? { channelId: 'visitor-messages' } : null,
    },
  ]);
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('Android alone gets a channel, before any message', async () => {
  await start();
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android'
      ? [['visitor-messages', { name: 'Visitor messages', importance: 6 }]]
      : [],
  );
});

test('each visitor message raises one, however often it is delivered; replies raise none', async () => {
  const app = await start([chatWith('Ana')]);
  const { message } = await write(app, 'Ana', 'one');
  await write(app, 'Ana', 'two');
  await emit(app, 'message:new', message);
  await write(app, 'Ana', 'answer', 'agent');
  await write(app, 'Ana', 'reply', 'member');
  await setReachable(app, false);
  await setReachable(app, true);
  expect(bodies()).toEqual(['one', 'two']);
});

test.each([
  ['active', ['from Ben']],
  ['background', ['from Ana', 'from Ben']],
])("with Ana's thread open and the app %s, it raises %j", async (state, expected) => {
  AppState.currentState = state;
  useOpenConversationId.mockReturnValue('Ana');
  const app = await start([chatWith('Ana')]);
  await write(app, 'Ana', 'from Ana');
  await write(app, 'Ben', 'from Ben');
  expect(bodies()).toEqual(expected);
});

describe('after a gap in the connection', () => {
  async function goOffline() {
    const app = await start([chatWith('Old', { unreadForTeam: 1 })]);
    await write(app, 'Ana', 'before');
    await setReachable(app, false);
    return app;
  }

  async function expectOnReturn(app, missed) {
    await setReachable(app, true);
    await waitFor(() => expect(bodies().slice(1).sort()).toEqual(missed));
  }

  test('each missed visitor message raises one; those from before the start do not', async () => {
    const app = await goOffline();
    for (const text of ['a1', 'a2']) store(app, 'Ana', text);
    for (const text of ['b1', 'b2']) store(app, 'Ben', text);
    store(app, 'Ben', 'answer', 'agent');
    await expectOnReturn(app, ['a1', 'a2', 'b1', 'b2']);
    await write(app, 'Ana', 'live');
    expect(bodies().slice(5)).toEqual(['live']);
  });

  test('only the newest ten of a conversation do', async () => {
    const app = await goOffline();
    const letters = [...'abcdefghijkl'];
    for (const letter of letters) store(app, 'Ana', letter);
    await expectOnReturn(app, letters.slice(2));
  });

  test('those that a teammate has read do not', async () => {
    const app = await goOffline();
    const { message } = store(app, 'Ana', 'read');
    change(app, 'Ana', { seenByTeamSeq: message.seq, unreadForTeam: 0 });
    store(app, 'Ana', 'unread');
    await expectOnReturn(app, ['unread']);
  });

  test('a live message that overtakes a missed one does not hide it', async () => {
    const app = await goOffline();
    store(app, 'Ana', 'missed');
    await emit(app, 'message:new', store(app, 'Ana', 'live').message);
    await expectOnReturn(app, ['live', 'missed']);
  });

  test('a thread that cannot be fetched still raises one', async () => {
    const app = await goOffline();
    store(app, 'Ben', 'question');
    store(app, 'Ben', 'answer', 'agent');
    app.api.messages.mockRejectedValue(new Error('Timed out'));
    await expectOnReturn(app, ['1 unread message']);
  });
});

test('without permission nothing is raised', async () => {
  const app = await start([chatWith('Ana')]);
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await write(app, 'Ana', 'hi');
  expect(requests()).toEqual([]);
});

test('a tap opens its thread, also the tap that started the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('Ana'));
  await start();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  act(() => listener(tapOn('Ben')));
  expect(openConversation.mock.calls).toEqual([['Ana'], ['Ben']]);
});

test('reading, on any device, lowers the badge and withdraws that thread’s notifications', async () => {
  const app = await start();
  await write(app, 'Ana', 'hi');
  await write(app, 'Ben', 'hi');
  await waitFor(() => expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(2));
  await emit(app, 'conversation:update', change(app, 'Ana', { unreadForTeam: 0 }));
  await waitFor(() => expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(1));
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['Ana/1']]);
});

test('signing out clears the badge and the notifications, and raises no more', async () => {
  const app = await start([chatWith('Old', { unreadForTeam: 1 })]);
  await write(app, 'Ana', 'before');
  app.unmount();
  await write(app, 'Ana', 'after');
  expect(bodies()).toEqual(['before']);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('Ana/1');
});

test('the badge is cleared on iOS only, since Android would clear every notification with it', async () => {
  await start();
  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[0]] : []);
});

test("a channel's entry raises a notification, whose tap opens Developer", async () => {
  const { wire } = await start();
  const alert = { entryId: 'e1', channelId: 'c1', channelName: 'Orders', preview: 'Order 12' };
  await act(async () => wire.receive('channel:entry', alert));
  await waitFor(() => expect(bodies()).toEqual(['Order 12']));

  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  onTap({ notification: { request: requests()[0] } });
  expect(openAccountPage).toHaveBeenCalledWith('Developer');
  expect(openConversation).not.toHaveBeenCalled();
});
