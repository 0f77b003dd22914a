import { DAY_MS, HOUR_MS, isoAfter } from '../time';
import { QUARTER_MS } from './activity';

/** No time zone is further than this from UTC. */
const WIDEST_OFFSET_MS = 15 * HOUR_MS;

export const utcDateOf = (timestamp: string): string => timestamp.slice(0, 'YYYY-MM-DD'.length);

/** Oldest first, written "2027-01-06". */
export function datesEndingWith(lastDate: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    utcDateOf(isoAfter(lastDate, (index + 1 - count) * DAY_MS)),
  );
}

/** The last days in a time zone, today included, each with the moment at which it began. */
export function lastDays(
  count: number,
  timeZone: string,
  now: Date,
): { date: string; start: number }[] {
  // Swedish writes dates as ISO does.
  const format = new Intl.DateTimeFormat('sv', { timeZone });
  const dateAt = (moment: number): string => format.format(moment);
  return datesEndingWith(dateAt(now.getTime()), count).map((date) => ({
    date,
    start: startOf(date, dateAt),
  }));
}

/** Searches by halves, since a clock change can move midnight or leave it out. */
function startOf(date: string, dateAt: (moment: number) => string): number {
  let before = (Date.parse(date) - WIDEST_OFFSET_MS) / QUARTER_MS;
  let within = (Date.parse(date) + WIDEST_OFFSET_MS) / QUARTER_MS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dateAt(middle * QUARTER_MS) < date) before = middle;
    else within = middle;
  }
  return within * QUARTER_MS;
}
