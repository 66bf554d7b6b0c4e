import { createSampleData } from '@dev/sampleData/createSampleData';
import { InMemoryStorage } from '@test/InMemoryStorage';
import { launchUserData } from '@test/launchUserData';

import { parseConfigSnapshot } from '@/domain/history/configSnapshot';
import { calculateDailyTotals } from '@/domain/history/dailyTotals';
import { calculateStreaks } from '@/domain/history/streaks';

const TODAY = new Date(2027, 0, 13, 9, 41);

function loadScenario(scenario: 'sample' | 'large', today = TODAY) {
  const storage = new InMemoryStorage(createSampleData(scenario, today));
  return launchUserData(storage).getVisibleState();
}

it('creates equal data for equal arguments', () => {
  expect(createSampleData('sample', TODAY)).toEqual(
    createSampleData('sample', TODAY),
  );
});

it('covers all ten modes, with valid snapshots', () => {
  const { sessions } = loadScenario('sample');

  expect(
    new Set(sessions.map(({ tool, mode }) => `${tool} ${mode}`)).size,
  ).toBe(10);
  expect(sessions.map(parseConfigSnapshot)).not.toContain(null);
});

it('has a current streak of 12 days and a longest of 19', () => {
  const totals = calculateDailyTotals(loadScenario('sample').sessions);

  expect(calculateStreaks(totals, '2027-01-13')).toEqual({
    currentDayCount: 12,
    longestDayCount: 19,
  });
});

it('has earned half of the badges', () => {
  expect(loadScenario('sample').badges.map(({ id }) => id)).toEqual([
    'firstBeat',
    'weekStreak',
    'club170',
    'rampMaster',
  ]);
});

it('has valid presets and plans', () => {
  const { configs, plans } = loadScenario('sample');

  expect([configs.presets.length, plans.presets.length]).toEqual([4, 3]);
});

it('starts no session in the future early in the day', () => {
  const today = new Date(2027, 0, 13, 0, 30);

  const [newest] = loadScenario('sample', today).sessions;

  expect(Date.parse(newest!.startedAt)).toBeLessThan(today.getTime());
});

it('has 10,000 valid sessions in the large scenario', () => {
  expect(loadScenario('large').sessions).toHaveLength(10_000);
});
