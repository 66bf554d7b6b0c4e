import { getDeviceLocale } from '../getDeviceLocale';

const mockCalendar = { firstWeekday: 1, uses24hourClock: false };

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getCalendars: () => [mockCalendar],
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
}));

test('reports the languages in order of preference and the clock format', () => {
  expect(getDeviceLocale()).toMatchObject({
    languageTags: ['de-CH', 'en-US'],
    uses24HourClock: false,
  });
});

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])(
  "converts the library's %s from %d to %d",
  (_name, libraryWeekday, expectedWeekday) => {
    mockCalendar.firstWeekday = libraryWeekday;
    expect(getDeviceLocale().firstWeekday).toBe(expectedWeekday);
  },
);
