import { fireEvent, screen } from '@testing-library/react-native';
import { sessionKeeper } from '../../src/api/http';
import { StatsScreen } from '../../src/screens/stats/StatsScreen';
import { fakeHttp } from '../support/fake-http';
import { aSite, SESSION } from '../support/records';
import { renderSignedIn } from '../support/render';

jest.mock('../../src/navigation/actions');

const totals = { conversations: 3, messages: 1200, agentReplies: 40, handovers: 1 };
const quiet = { conversations: 0, messages: 0, agentReplies: 0, handovers: 0 };
const days = [
  { date: '2027-01-05', ...quiet },
  { date: '2027-01-06', ...totals },
];

test('after a failure, Retry shows the figures, the quota and the line that counts visits', async () => {
  await sessionKeeper.replace(SESSION);
  fakeHttp({});
  await renderSignedIn(<StatsScreen />);
  const retry = await screen.findByRole('button', { name: 'Retry' });

  fakeHttp({
    'GET /stats': () => ({ totals, days, quota: { used: 1000, limit: 1000 } }),
    'GET /sites/site-1/traffic': () => ({ days: [], pages: [], events: [] }),
  });
  fireEvent.press(retry);
  fireEvent.press(await screen.findByRole('radio', { name: 'Messages 1,200' }));
  expect(screen.getByLabelText('Messages. Jan 5: 0, Jan 6: 1200')).toBeOnTheScreen();
  expect(screen.getByText('The agent has used all of this month’s replies.')).toBeOnTheScreen();
  expect(await screen.findByText(aSite().trackingSnippet)).toBeOnTheScreen();
});
