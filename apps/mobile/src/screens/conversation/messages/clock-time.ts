const deviceClock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** The time of day, on the 12 or 24 hour clock of the device's region. */
export function clockTime(timestamp: string): string {
  return deviceClock.format(new Date(timestamp));
}
