import { render, waitFor } from '@testing-library/react-native';
import { sessionKeeper } from '../../src/api/http';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { reportCrash, watchForCrashes } from '../../src/crash-reports';
import { fakeHttp } from '../support/fake-http';
import { ME, SESSION } from '../support/records';

const WORDS = 'My card ends in 4242';

function Broken() {
  throw new RangeError(`Cannot draw "${WORDS}"`);
}

test('a screen’s crash goes to its own server’s DSN, with the user’s id and no text', async () => {
  const sent = [];
  global.fetch = async (url, { body }) => {
    sent.push({ url, body });
    return { status: 200, headers: new Map() };
  };
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  fakeHttp({
    'GET /auth/options': ({ server }) =>
      server === 'https://chat.example' ? { sentryDsn: 'https://key@sentry.example/1' } : {},
  });
  await sessionKeeper.replace({ ...SESSION, server: 'https://quiet.example' });
  const stop = watchForCrashes();
  reportCrash(new TypeError('On a server with no DSN'));
  await sessionKeeper.replace(SESSION);

  render(
    <ErrorBoundary>
      <Broken />
    </ErrorBoundary>,
  );

  const reports = () => sent.filter(({ url }) => url.startsWith('https://sentry.example/'));
  await waitFor(() => expect(reports()).toHaveLength(1), { timeout: 50_000 });
  const [{ body }] = reports();
  const event = JSON.parse(body.split('\n')[2]);
  expect(event.user).toEqual({ id: ME.user.id });
  expect(event.exception.values[0].type).toBe('RangeError');
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);
  expect(body).not.toContain('card ends');
  stop();
});
