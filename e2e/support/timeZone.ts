const TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Singapore',
  'Asia/Dubai',
];

function isDaytime(timeZone: string): boolean {
  const hour = Number(
    new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' }),
  );
  return hour >= 10 && hour < 18;
}

/**
 * Moves this process and its workers to a zone where it is daytime, so that no
 * date changes during a run. Returns the zone.
 */
export function selectDaytimeZone(): string {
  process.env.E2E_TIME_ZONE ??= TIME_ZONES.find(isDaytime);
  process.env.TZ = process.env.E2E_TIME_ZONE;
  return process.env.E2E_TIME_ZONE!;
}
