export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Clock = () => Date;

/** The timestamp that lies `ms` after a moment or, if negative, before it. */
export function isoAfter(moment: Date | string, ms: number): string {
  return new Date(new Date(moment).getTime() + ms).toISOString();
}
