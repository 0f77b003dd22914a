import { ApiError } from '@live-chat/protocol';
import axios from 'axios';
import { http, sessionKeeper } from '../../src/api/http';
import { ServerUnreachable } from '../../src/api/server-unreachable';
import { sessionVault } from '../../src/api/session-vault';
import { fakeHttp } from '../support/fake-http';
import { aMe, ME } from '../support/records';

const pair = (n) => ({ sessionToken: `session-${n}`, refreshToken: `refresh-${n}` });
const session = (n, me = ME) => ({ server: 'https://chat.example', me, tokens: pair(n) });
const refuse = (code) => () => Promise.reject(new ApiError(code, code));
const accepting = (n) => (call) => (call.token === `session-${n}` ? ME : refuse('unauthorized')());
const refreshes = (calls) =>
  calls.filter(({ route }) => route === 'POST /auth/refresh').map(({ body }) => body.refreshToken);

beforeEach(() => sessionKeeper.replace(session(1)));

test('many 401s at once cause one refresh, and every call is answered', async () => {
  const calls = fakeHttp({ 'GET /me': accepting(2), 'POST /auth/refresh': () => pair(2) });
  const answers = await Promise.all(Array.from({ length: 20 }, () => http.get('/me')));
  expect(answers.map(({ data }) => data)).toEqual(Array(20).fill(ME));
  expect(refreshes(calls)).toEqual(['refresh-1']);
  expect(await sessionVault.read()).toEqual(session(2));
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const calls = fakeHttp({
    'GET /slow': (call) => held.then(() => accepting(2)(call)),
    'GET /me': accepting(2),
    'POST /auth/refresh': () => pair(2),
  });
  const slow = http.get('/slow');
  await http.get('/me');
  release();
  expect((await slow).data).toEqual(ME);
  expect(refreshes(calls)).toEqual(['refresh-1']);
});

test('another tab’s tokens are taken up, and refreshed if they too have aged', async () => {
  await sessionVault.write(session(2));
  const calls = fakeHttp({ 'GET /me': accepting(3), 'POST /auth/refresh': () => pair(3) });
  expect((await http.get('/me')).data).toEqual(ME);
  expect(refreshes(calls)).toEqual(['refresh-2']);
});

test.each([
  ['is lost', () => Promise.reject(new Error('Connection reset'))],
  ['is a server fault', refuse('internal')],
  ['is a rate limit', refuse('rate_limited')],
])('a refresh whose answer %s keeps the sign-in for the next try', async (_, refresh) => {
  fakeHttp({ 'GET /me': accepting(2), 'POST /auth/refresh': refresh });
  await expect(http.get('/me')).rejects.toThrow();
  expect(await sessionVault.read()).toEqual(session(1));

  fakeHttp({ 'GET /me': accepting(2), 'POST /auth/refresh': () => pair(2) });
  expect((await http.get('/me')).data).toEqual(ME);
});

test.each([
  ['the refresh is refused', refuse('unauthorized')],
  ['the new token is refused too', () => pair(2)],
])('the sign-in expires, and remembers its user, when %s', async (_, refresh) => {
  const calls = fakeHttp({ 'GET /me': refuse('unauthorized'), 'POST /auth/refresh': refresh });
  await expect(http.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(refreshes(calls)).toHaveLength(1);
  expect(await sessionVault.read()).toEqual({ ...session(1), tokens: null });
});

test('one user’s call is not repeated as the user who signed in meanwhile', async () => {
  const tom = session(9, aMe('tom@example.com'));
  const calls = fakeHttp({
    'POST /sites': () => sessionKeeper.replace(tom).then(refuse('unauthorized')),
  });
  await expect(http.post('/sites', {})).rejects.toMatchObject({ code: 'unauthorized' });
  expect(calls.map(({ token }) => token)).toEqual(['session-1']);
  expect(await sessionVault.read()).toEqual(tom);
});

test('signing out during a refresh stays signed out', async () => {
  let signingOut;
  fakeHttp({
    'GET /me': accepting(2),
    'POST /auth/refresh': () => {
      signingOut = sessionKeeper.replace(null);
      return pair(2);
    },
  });
  await http.get('/me');
  expect(await signingOut).toEqual(session(2));
  expect(await sessionVault.read()).toBeNull();
});

test('a Wi-Fi login page is not taken for new tokens', async () => {
  const data = '<h1>Log in to the Wi-Fi</h1>';
  axios.defaults.adapter = async (config) => ({ status: 200, data, headers: {}, config });
  await expect(sessionKeeper.renewAfterRefusal(session(1))).rejects.toThrow(ServerUnreachable);
  expect(await sessionVault.read()).toEqual(session(1));
});
