const deviceClock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
/** Every new message walks the whole thread, and formatting is slow. */
const formatted: Record<string, string | undefined> = {};

/** The time of day, on the 12 or 24 hour clock of the device's region. */
export function clockTime(timestamp: string): string {
  const minute = timestamp.slice(0, 'YYYY-MM-DDTHH:MM'.length);
  return (formatted[minute] ??= deviceClock.format(new Date(timestamp)));
}
