const times = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const days = new Intl.DateTimeFormat(undefined, { dateStyle: 'long' });

export const formatTime = (timestamp: string): string => times.format(new Date(timestamp));
export const formatDay = (timestamp: string): string => days.format(new Date(timestamp));

export function formatSize(bytes: number): string {
  const [amount, unit] =
    bytes < 2 ** 20 ? [Math.ceil(bytes / 2 ** 10), 'kilobyte'] : [bytes / 2 ** 20, 'megabyte'];
  return amount.toLocaleString(undefined, { style: 'unit', unit, maximumFractionDigits: 1 });
}
