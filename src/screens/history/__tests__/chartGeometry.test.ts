import fc from 'fast-check';

import {
  calculateAxisTicks,
  getBinIndex,
  listMonthStarts,
} from '../chartGeometry';

test.each([
  [0, 0.1, [0, 1]],
  [0, 47, [0, 20, 40, 60]],
  [0, 312, [0, 100, 200, 300, 400]],
  [153, 169, [150, 155, 160, 165, 170]],
])('the axis from %d to %d has the ticks %j', (min, max, expectedTicks) => {
  expect(calculateAxisTicks(min, max)).toEqual(expectedTicks);
});

test('an axis covers its values with two to five ticks', () => {
  fc.assert(
    fc.property(fc.nat(300), fc.nat(100_000), (min, span) => {
      const ticks = calculateAxisTicks(min, min + span);

      expect(ticks[0]).toBeLessThanOrEqual(min);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(min + span);
      expect([2, 3, 4, 5]).toContain(ticks.length);
    }),
    { seed: 1 },
  );
});

test('a drag past either edge stays on the outermost bin', () => {
  expect([-20, 0, 55, 100, 130].map(x => getBinIndex(x, 100, 10))).toEqual([
    0, 0, 5, 9, 9,
  ]);
});

test('a month is labelled at the first week that starts in it', () => {
  expect(
    listMonthStarts(['2026-12-21', '2026-12-28', '2027-01-04', '2027-01-11']),
  ).toEqual([{ weekIndex: 2, startDate: '2027-01-04' }]);
});
