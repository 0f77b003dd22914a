import type { Activity, Hit } from '@live-chat/protocol';

interface ActivityRow extends Activity {
  siteId: string;
  /** The start of a quarter of an hour in UTC, such as "2027-01-06T10:15". */
  quarter: string;
}

/** All that a site has had, and the latest quarter in which it had any. */
interface ActivityTotalsRow extends ActivityRow {
  /** Whether the last addition was the first in its quarter. */
  openedQuarter: 0 | 1;
}

export interface HitCountRow extends Pick<Hit, 'kind' | 'name'> {
  siteId: string;
  /** A day in UTC. */
  date: string;
  count: number;
}

export interface StatsTables {
  activityTotals: ActivityTotalsRow;
  /** A site's totals as they stood at the start of each quarter in which they moved. */
  activityReadings: ActivityRow;
  hitCounts: HitCountRow;
}
