import { summarizeActiveTime, summarizeCadence } from '../progressSummary';

const buildWeek = (activeSec: number, averageSpm: number | null = null) => ({
  startDate: '2027-01-11',
  activeSec,
  averageSpm,
});

test('the weekly average counts idle weeks only after the first active one', () => {
  const weeks = [0, 0, 600, 0, 1200].map(activeSec => buildWeek(activeSec));

  expect(summarizeActiveTime(weeks)).toEqual({ averageSec: 600, maxSec: 1200 });
});

test('the cadence change spans the first and the last week with a run', () => {
  const weeks = [null, 160, 172, null, 166.04, null].map(spm =>
    buildWeek(60, spm),
  );

  expect(summarizeCadence(weeks)).toMatchObject({
    changeSpm: 6,
    minSpm: 160,
    maxSpm: 172,
    lastWeek: { weekIndex: 4 },
  });
});

test('idle weeks have no summary', () => {
  expect(summarizeActiveTime([buildWeek(0)])).toBeNull();
  expect(summarizeCadence([buildWeek(0)])).toBeNull();
});
