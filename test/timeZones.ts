import { runInThisContext } from 'node:vm';

/** Each zone's `getTimezoneOffset()` on 2027-01-15. */
const JANUARY_OFFSETS_MIN = {
  UTC: 0,
  'America/New_York': 300,
  'Europe/Berlin': -60,
  'Asia/Kathmandu': -345,
  'Pacific/Kiritimati': -840,
  'Pacific/Pago_Pago': 660,
  // Daylight saving time starts at midnight, so one day a year has no 00:00.
  'America/Santiago': 180,
};

export type TimeZone = keyof typeof JANUARY_OFFSETS_MIN;

export const TIME_ZONES = Object.keys(JANUARY_OFFSETS_MIN) as TimeZone[];

/** Runs the synchronous `action` with the process in `timeZone`, and asserts that the zone changed. */
export function runInTimeZone<T>(timeZone: TimeZone, action: () => T): T {
  // Jest gives tests a copy of `process.env`, whose TZ has no effect on Date.
  const env = runInThisContext('process.env') as NodeJS.ProcessEnv;
  const previousZone = env.TZ;
  env.TZ = timeZone;
  try {
    expect(new Date('2027-01-15T12:00Z').getTimezoneOffset()).toBe(
      JANUARY_OFFSETS_MIN[timeZone],
    );
    return action();
  } finally {
    if (previousZone === undefined) delete env.TZ;
    else env.TZ = previousZone;
  }
}
