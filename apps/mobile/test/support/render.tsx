import { ApiError, isInView } from '@live-chat/protocol';
import { TeamClient } from '@live-chat/sync';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { ReactElement } from 'react';
import { MemoryStorage } from '../../../../packages/sync/test/support/memory-storage';
import { ScriptedWire } from '../../../../packages/sync/test/support/scripted-wire';
import { MeContext } from '../../src/hooks/useSignedInUser';
import { TeamClientContext } from '../../src/hooks/useTeamClient';
import { aSite, ME, page } from './records';

const clients: TeamClient[] = [];
afterEach(() => clients.splice(0).forEach((client) => client.stop()));

/**
 * Draws a screen for a signed-in user, on a real TeamClient. The test plays the server: it changes
 * `server`'s lists, overrides `api`'s mocks, and emits with `act(() => wire.receive(event, data))`.
 */
export async function renderSignedIn(
  screen: ReactElement,
  { me = ME, sites = [aSite()], conversations = [], messages = [], online = true } = {},
) {
  const server = { sites, conversations, messages };
  const wire = new ScriptedWire();
  wire.isReachable = online;
  const api = fakeApi(server, wire);
  const storage = new MemoryStorage();
  const files = { upload: jest.fn(), release: jest.fn(async () => {}), link: jest.fn() };
  const client = new TeamClient({
    wire,
    api,
    storage,
    files,
    scope: 'test',
    userId: me.user.id,
    newId: randomUUID,
    renewToken: async () => {},
  });
  clients.push(client);
  await client.start();

  const forever = { gcTime: Infinity, retry: false };
  const queries = new QueryClient({ defaultOptions: { queries: forever, mutations: forever } });
  const view = render(screen, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queries}>
        <MeContext value={me}>
          <TeamClientContext value={client}>{children}</TeamClientContext>
        </MeContext>
      </QueryClientProvider>
    ),
  });
  await act(async () => {});
  return { ...view, client, wire, api, server, storage, files };
}

function fakeApi(server, wire) {
  const call = (answer) =>
    jest.fn(async (...args) => {
      if (!wire.isReachable) throw new Error('Offline');
      return answer(...args);
    });
  const find = (id) => {
    const found = server.conversations.find((conversation) => conversation.id === id);
    if (!found) throw new ApiError('not_found', 'No such conversation');
    return found;
  };
  const inView = (view) => server.conversations.filter((row) => isInView(row, view));
  const countsOf = ({ id: siteId }) => ({
    siteId,
    unread: inView({ filter: 'unread', siteId }).length,
    needsHuman: inView({ filter: 'needs_human', siteId }).length,
  });
  return {
    sites: call(() => page([...server.sites])),
    counts: call(() => page(server.sites.map(countsOf))),
    conversations: call(({ filter = 'all', siteId }) => page(inView({ filter, siteId }))),
    conversation: call(find),
    act: call(find),
    messages: call((id, { changedAfter = 0, before = Infinity }) => {
      const thread = server.messages.filter(({ conversationId }) => conversationId === id);
      const items = thread.filter(({ seq, revision }) => revision > changedAfter && seq < before);
      return { ...page(items), revision: Math.max(0, ...thread.map(({ revision }) => revision)) };
    }),
  };
}
