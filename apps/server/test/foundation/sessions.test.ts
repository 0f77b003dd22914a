import type { TokenPair } from '@live-chat/protocol';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const refresh = ({ refreshToken }: TokenPair) =>
  server.request<TokenPair>('POST', '/auth/refresh', { body: { refreshToken } });
const statusWith = async (token: string) => (await server.request('GET', '/me', { token })).status;

it('ends a session token after 15 minutes, and gives a new pair for the refresh token', async () => {
  const user = await server.signIn();
  server.advanceClock(15 * MINUTE_MS);
  expect(await statusWith(user.sessionToken)).toBe(401);

  const { body } = await refresh(user);
  expect(body.refreshToken).not.toBe(user.refreshToken);
  expect(await statusWith(body.sessionToken)).toBe(200);
});

it('stays signed in when answers to a refresh are lost, however long ago', async () => {
  const user = await server.signIn();
  await refresh(user);
  await refresh(user);
  server.advanceClock(30 * DAY_MS);
  const received = await refresh(user);

  expect(await statusWith((await refresh(received.body)).body.sessionToken)).toBe(200);
});

it('lets any of several simultaneous refreshes carry on', async () => {
  const user = await server.signIn();
  const answers = await Promise.all([1, 2, 3, 4].map(() => refresh(user)));

  for (const answer of answers) expect((await refresh(answer.body)).status).toBe(200);
});

it('ends the session when a token comes back after its successor was used', async () => {
  const user = await server.signIn();
  const onRevoked = vi.fn();
  server.context.events.once('session:revoked', onRevoked);
  const newest = (await refresh((await refresh(user)).body)).body;

  expect((await refresh(user)).status).toBe(401);
  expect((await refresh(newest)).status).toBe(401);
  expect(await statusWith(newest.sessionToken)).toBe(401);
  expect(onRevoked).toHaveBeenCalledOnce();
});

it('notices two holders of one token who take turns', async () => {
  const user = await server.signIn();
  const first = await refresh(user);
  server.advanceClock(HOUR_MS);
  const second = await refresh(user);

  expect((await refresh(first.body)).status).toBe(401);
  expect((await refresh(second.body)).status).toBe(401);
});

it('signs one device out at once and leaves the others', async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.email);
  const signOut = () =>
    server.request('POST', '/auth/sign-out', { body: { refreshToken: phone.refreshToken } });

  expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);
  expect(await statusWith(phone.sessionToken)).toBe(401);
  expect((await refresh(phone)).status).toBe(401);
  expect(await statusWith(laptop.sessionToken)).toBe(200);
});

it('ends a session that was not used for 90 days', async () => {
  const user = await server.signIn();
  server.advanceClock(90 * DAY_MS);

  expect((await refresh(user)).status).toBe(401);
});

it('takes no token for another kind, or from another server', async () => {
  const user = await server.signIn();
  const other = await startTestServer();
  const { status } = await other.request('GET', '/me', { token: user.sessionToken });
  await other.close();

  expect(status).toBe(401);
  expect(await statusWith(user.refreshToken)).toBe(401);
  expect((await refresh({ ...user, refreshToken: user.sessionToken })).status).toBe(401);
});

it('keeps sessions across a restart', async () => {
  const user = await server.signIn();
  await server.restart();

  expect(await statusWith(user.sessionToken)).toBe(200);
});
