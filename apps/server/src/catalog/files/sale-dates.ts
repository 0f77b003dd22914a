import { DAY_MS } from '../../time';
import { Skip } from './skips';

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const DATE_AND_TIME =
  /^(\d{1,4})([-/.])(\d{1,2})\2(\d{1,4})(?:[T ](\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)?)?$/;

/**
 * When a sale starts or ends, in milliseconds. A day without a time lasts to its end, and a time
 * without a zone is UTC. "01/02/2027" is refused, unless it is over whichever way it is read.
 */
export function readSaleDate(text: string, edge: 'start' | 'end', now: number): number {
  if (text === '' || text.startsWith('0000-00-00')) return edge === 'start' ? -Infinity : Infinity;
  const parts = DATE_AND_TIME.exec(inDigits(text));
  if (!parts) throw new Skip('bad_date', text);
  const [, first = '', separator = '', second = '', third = '', hour, minute = '00'] = parts;
  const time = `${(hour ?? '').padStart(2, '0')}:${minute}:${parts[7] ?? '00'}${parts[8] ?? 'Z'}`;
  const lastDay = edge === 'end' && hour === undefined ? DAY_MS : 0;
  const readings = possibleDays(first, second, third, separator).map(
    (day) => Date.parse(`${day}T${time}`) + lastDay,
  );
  const [moment = NaN] = readings;
  if (
    Number.isNaN(moment) ||
    readings.some((other) => other !== moment && Math.max(other, moment) > now)
  )
    throw new Skip('bad_date', text);
  return moment;
}

/** Spreadsheets also write a day as "15 Jan 2027", or as its number, 46402. */
function inDigits(text: string): string {
  const isNamed = /^(\d\d?[ -][a-z]{3,9}|[a-z]{3,9} \d\d?,?)[ -]\d{4}$/i.test(text);
  const day = new Date(
    /^\d{5}$/.test(text)
      ? SPREADSHEET_EPOCH + Number(text) * DAY_MS
      : isNamed
        ? `${text} UTC`
        : NaN,
  );
  return Number.isNaN(day.getTime()) ? text : day.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function possibleDays(first: string, second: string, third: string, separator: string): string[] {
  const year = third.length === 2 ? `20${third}` : third;
  const dayFirst = [year, second, first];
  const yearLast = separator === '.' ? [dayFirst] : [dayFirst, [year, first, second]];
  return (first.length === 4 ? [[first, second, third]] : yearLast)
    .map((parts) => parts.map((part) => part.padStart(2, '0')).join('-'))
    .filter((day) => Date.parse(day) > 0 && new Date(day).toISOString().startsWith(day));
}
