import { ApiError, type Conversation, type Message } from '@live-chat/protocol';
import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ConversationPane } from '../../src/screens/conversation/ConversationPane';
import { PersonMessage } from '../../src/screens/conversation/messages/PersonMessage';
import { aConversation, aMessage, aSite, ME } from '../support/records';
import { renderSignedIn } from '../support/render';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('../../src/screens/conversation/messages/PersonMessage', () => ({
  PersonMessage: jest.fn(
    jest.requireActual('../../src/screens/conversation/messages/PersonMessage').PersonMessage,
  ),
}));

const { id } = aConversation();
const pane = () => <ConversationPane conversationId={id} onBack={() => {}} />;
const own = { sender: 'member', memberId: ME.user.id } as const;
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

function open(messages: Message[], fields: Partial<Conversation> = {}, online = true) {
  const conversations = [aConversation({ revision: messages.length, ...fields })];
  return renderSignedIn(pane(), {
    conversations,
    messages,
    online,
    sites: [aSite({ agentStanding: 'ready' })],
  });
}

async function send(text: string) {
  fireEvent.changeText(screen.getByLabelText('Reply'), text);
  press('Send');
  await pass(0);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  jest.mocked(useIsFocused).mockReturnValue(true);
});
afterEach(() => jest.useRealTimers());

test('a reply goes from Queued to Sent to Seen', async () => {
  const { wire } = await open([aMessage(1)]);
  await send('On its way');
  expect(screen.getByText('Queued')).toBeTruthy();

  const { payload, acknowledge } = wire.emitted.find(({ event }) => event === 'message:send');
  await act(async () => acknowledge({ ok: true, message: aMessage(2, { ...payload, ...own }) }));
  expect(screen.getAllByText('On its way')).toHaveLength(1);
  expect(screen.getByText('Sent')).toBeTruthy();

  act(() =>
    wire.receive('conversation:update', aConversation({ version: 2, seenByVisitorSeq: 2 })),
  );
  expect(screen.getByText('Seen')).toBeTruthy();
});

test('a refused reply keeps its text and says why, until it is retried or removed', async () => {
  const { wire } = await open([aMessage(1)]);
  const error = { code: 'site_read_only', message: '' };
  const refuse = () =>
    act(async () =>
      wire.emitted.findLast(({ acknowledge }) => acknowledge).acknowledge({ ok: false, error }),
    );
  await send('On its way');
  await refuse();
  expect(screen.getByText(/over the plan’s limit/)).toBeTruthy();

  press('Retry');
  await waitFor(() => expect(wire.payloads('message:send')).toHaveLength(2));
  await refuse();
  press('Remove');
  expect(screen.queryByText('On its way')).toBeNull();
});

test('a new message draws its own row and no other, in a thread of 5,000', async () => {
  const { wire } = await open(Array.from({ length: 5000 }, (_, index) => aMessage(index + 1)));
  await pass(500);
  expect(screen.getByText('line 5000')).toBeTruthy();
  jest.mocked(PersonMessage).mockClear();

  act(() => wire.receive('message:new', aMessage(5001, own)));
  act(() => wire.receive('conversation:update', aConversation({ version: 2, revision: 5001 })));
  await pass(500);

  expect(jest.mocked(PersonMessage).mock.calls.map(([{ row }]) => row.text)).toEqual(['line 5001']);
});

test('Seen waits until the screen is the one in front', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  const { wire } = await open([aMessage(1)]);
  act(() => wire.receive('message:new', aMessage(2)));
  await pass(500);
  expect(wire.payloads('seen')).toEqual([]);

  jest.mocked(useIsFocused).mockReturnValue(true);
  act(() => wire.receive('message:new', aMessage(3)));
  await pass(500);
  expect(wire.payloads('seen')).toEqual([{ conversationId: id, seq: 3 }]);
});

test('a translation gives way to the original on a tap, and a failed one is noted', async () => {
  await open([
    aMessage(1, { text: 'Hola', sourceLang: 'es', translations: { en: 'Hello' } }),
    aMessage(2, { text: 'Vale', sourceLang: 'es', translations: { en: null } }),
  ]);
  expect(screen.getByText('Hello')).toBeTruthy();
  expect(screen.getByText('Translated from Spanish')).toBeTruthy();
  expect(screen.getByText('Couldn’t be translated')).toBeTruthy();

  press('Show original');
  expect(screen.getByText('Hola')).toBeTruthy();
  expect(screen.queryByText('Hello')).toBeNull();
});

test('only the agent writes Markdown, and only web addresses open', async () => {
  const text = '**Linen** [guide](https://shop.test/guide) [call](tel:123)';
  const product = {
    type: 'product',
    title: 'Linen shirt',
    price: '49.00',
    currency: 'EUR',
    stock: 4,
    inStock: true,
    imageUrl: null,
    pageUrl: 'javascript:alert(1)',
  } as const;
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open([
    aMessage(1, { text: '**Linen**?' }),
    aMessage(2, { sender: 'agent', text, cards: [product] }),
  ]);

  for (const shown of ['**Linen**?', 'Linen', '€49.00', '4 in stock']) {
    expect(screen.getByText(shown)).toBeTruthy();
  }
  fireEvent.press(screen.getByText('call'));
  press('View');
  fireEvent.press(screen.getByText('guide'));
  expect(openURL.mock.calls).toEqual([['https://shop.test/guide']]);
});

test('the strip counts the wait, and shows who won a take-over', async () => {
  const waitingSince = new Date(Date.now() - 3.5 * 60_000).toISOString();
  const { api } = await open([aMessage(1)], {
    state: 'needs_human',
    handoverReason: 'asked_for_person',
    waitingSince,
  });
  expect(screen.getByText('Asked for a person · waiting 3 min')).toBeTruthy();

  api.act.mockResolvedValueOnce(
    aConversation({ version: 2, assignee: { id: 'tom', name: 'Tom' } }),
  );
  press('Take over');
  await pass(100);
  expect(screen.getByText(/^Tom is replying/)).toBeTruthy();

  api.act.mockRejectedValueOnce(new ApiError('agent_quota_spent', ''));
  press('Return to agent');
  expect(await screen.findByText(/used all of this month’s replies/)).toBeTruthy();
});

test.each([
  ['human', { agentStanding: 'agent_off' }],
  ['human', { agentStanding: 'agent_not_in_plan' }],
  ['human', { agentStanding: 'agent_quota_spent' }],
  ['human', { agentStanding: 'ready', readOnly: true }],
  ['needs_human', { readOnly: true }],
])(
  'in %s on a site with %j, the strip offers nothing that would be refused',
  async (state, site) => {
    await renderSignedIn(pane(), {
      conversations: [aConversation({ state })],
      sites: [aSite(site)],
    });
    expect(screen.getByText('Lucía M.')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /Return to agent|Take over/ })).toBeNull();
  },
);

test('offline with nothing cached, it says so and still queues a reply', async () => {
  await open([aMessage(1)], {}, false);
  await pass(1500);
  expect(screen.getByText('Not saved on this device')).toBeTruthy();
  await send('On its way');
  expect(screen.getByText('Queued')).toBeTruthy();
});

test('a conversation that is gone has no composer', async () => {
  const { api, client } = await open([aMessage(1)]);
  api.messages.mockRejectedValue(new ApiError('not_found', ''));
  await act(async () => client.resume());
  expect(screen.getByText('This conversation is gone')).toBeTruthy();
  expect(screen.queryByLabelText('Reply')).toBeNull();
});
