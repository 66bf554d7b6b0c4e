import { appendTap, calculateTapRate } from '../tapTempo';

const RANGE = { min: 40, max: 420 };

const recordTaps = (timesMs: number[]) =>
  timesMs.reduce<number[]>(appendTap, []);

describe('appendTap', () => {
  it('keeps the last 8 taps', () => {
    const timesMs = Array.from({ length: 10 }, (_, index) => index * 500);
    expect(recordTaps(timesMs)).toEqual(timesMs.slice(2));
  });

  it('continues the series after a gap of 2000 ms', () => {
    expect(recordTaps([0, 2000])).toEqual([0, 2000]);
  });

  it('starts a new series after a gap of 2001 ms', () => {
    expect(recordTaps([0, 500, 2501])).toEqual([2501]);
  });

  it('starts a new series when the time is before the last tap', () => {
    expect(recordTaps([9000, 9500, 100])).toEqual([100]);
  });
});

describe('calculateTapRate', () => {
  it('uses the mean of uneven intervals', () => {
    expect(calculateTapRate([0, 480, 1020, 1490, 2000], RANGE)).toBe(120);
  });

  it('rounds to the nearest integer', () => {
    expect(calculateTapRate([0, 347], RANGE)).toBe(173);
  });

  it.each([
    [2000, 40],
    [50, 420],
  ])('clamps an interval of %d ms to %d', (intervalMs, expectedRate) => {
    expect(calculateTapRate([0, intervalMs], RANGE)).toBe(expectedRate);
  });

  it.each([[[]], [[700]], [[700, 700]]])('returns null for %j', timesMs => {
    expect(calculateTapRate(timesMs, RANGE)).toBeNull();
  });
});
