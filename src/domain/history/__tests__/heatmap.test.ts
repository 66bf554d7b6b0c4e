import { runInTimeZone, TIME_ZONES } from '@test/timeZones';

import { buildHeatmap } from '../heatmap';
import { toDayIndex } from '../localDate';

describe.each(TIME_ZONES)('in %s', timeZone => {
  function listDates(today: string, firstWeekday: 0 | 1 | 6) {
    const heatmap = runInTimeZone(timeZone, () =>
      buildHeatmap(new Map(), today, firstWeekday),
    );
    return heatmap.weeks.flat().map(cell => cell.localDate);
  }

  it.each([
    [1, 178, '2026-07-20'],
    [0, 179, '2026-07-19'],
    [6, 180, '2026-07-18'],
  ] as const)(
    'with first weekday %i has %i cells from %s to 2027-01-13',
    (firstWeekday, cellCount, firstDate) => {
      const dates = listDates('2027-01-13', firstWeekday);

      expect([dates.length, dates[0], dates.at(-1)]).toEqual([
        cellCount,
        firstDate,
        '2027-01-13',
      ]);
    },
  );

  it.each(['2027-04-11', '2027-09-05', '2027-11-07'])(
    'has each day once across the clock changes up to %s',
    today => {
      const dayIndices = listDates(today, 0).map(toDayIndex);

      expect(dayIndices).toEqual(
        Array.from(
          { length: 176 },
          (_, index) => toDayIndex(today) - 175 + index,
        ),
      );
    },
  );
});

it('has 26 week columns, the last of which ends today', () => {
  const { weeks } = buildHeatmap(new Map(), '2027-01-13', 1);

  expect(weeks.map(week => week.length)).toEqual([
    ...Array<number>(25).fill(7),
    3,
  ]);
});

it.each([
  [0, 0],
  [5, 1],
  [599, 1],
  [600, 2],
  [1199, 2],
  [1200, 3],
  [2399, 3],
  [2400, 4],
])('gives a day of %i s shade %i', (activeSec, shade) => {
  const { weeks } = buildHeatmap(
    new Map([['2027-01-13', activeSec]]),
    '2027-01-13',
    1,
  );

  expect(weeks.flat().at(-1)).toEqual({
    localDate: '2027-01-13',
    activeSec,
    shade,
  });
});

it('totals only the days that it shows', () => {
  const dailyTotals = new Map([
    ['2026-07-19', 1000],
    ['2026-07-20', 60],
    ['2027-01-13', 30],
    ['2027-01-14', 1000],
  ]);

  expect(buildHeatmap(dailyTotals, '2027-01-13', 1).totalActiveSec).toBe(90);
});
