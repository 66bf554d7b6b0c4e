import { createFormatters } from '../createFormatters';
import { createI18n } from '../createI18n';

function createLocaleFormatters(languageTag: string, uses24HourClock = true) {
  return createFormatters(
    languageTag,
    uses24HourClock,
    createI18n([languageTag]).t,
  );
}

const english = createLocaleFormatters('en-US');
const german = createLocaleFormatters('de-DE');
const date = new Date(2027, 0, 13, 21, 5);

test.each([
  [0, '0:00'],
  [248, '4:08'],
  [3599, '59:59'],
  [3725, '1:02:05'],
])('formats %d s as the duration %s', (totalSec, expectedText) => {
  expect(english.formatDuration(totalSec)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [30, '30 s'],
  [2520, '42 min'],
  [7200, '2 h'],
  [220_800, '61 h 20 min'],
])('formats %d s as the total %s', (totalSec, expectedText) => {
  expect(english.formatMinutes(totalSec)).toBe(expectedText);
});

test('a German number has German separators', () => {
  expect(german.formatNumber(3096.5)).toBe('3.096,5');
});

test('a German date has the day first and a German month', () => {
  expect(german.formatDate(date, 'dayMonth')).toBe('13. Januar');
});

test("a time follows the device's clock setting", () => {
  expect(english.formatTime(date)).toBe('21:05');
  expect(createLocaleFormatters('en-US', false).formatTime(date)).toMatch(
    /^9:05\sPM$/,
  );
});
