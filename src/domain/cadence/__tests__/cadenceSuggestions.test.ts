import {
  listCadenceSuggestions,
  measureCadence,
  suggestRestCueSpm,
} from '../cadenceSuggestions';

const listSuggestedSpms = (measuredSpm: number | null) =>
  listCadenceSuggestions(measuredSpm).map(({ spm }) => spm);

it('offers 160, 168 and 176 for 160 SPM', () => {
  expect(listSuggestedSpms(160)).toEqual([160, 168, 176]);
});

it('offers no cadence above 230 SPM', () => {
  expect(listSuggestedSpms(215)).toEqual([215, 226, null]);
});

it('offers nothing without a measured cadence', () => {
  expect(listSuggestedSpms(null)).toEqual([null, null, null]);
});

it('measures a cadence from the fourth tap', () => {
  expect(measureCadence([0, 375, 750])).toBeNull();
  expect(measureCadence([0, 375, 750, 1125])).toBe(160);
});

it.each([
  [170, 120],
  [100, 99],
])('suggests a rest cue below a target of %i SPM', (targetSpm, expectedSpm) => {
  expect(suggestRestCueSpm(targetSpm)).toBe(expectedSpm);
});
