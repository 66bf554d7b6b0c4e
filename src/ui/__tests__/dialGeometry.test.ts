import {
  calculateValueDelta,
  convertValueToDegrees,
} from '../dial/dialGeometry';

const range = { min: 40, max: 420 };
const SLOW_SPEED = 50;
const FAST_SPEED = 900;

test('a slow turn of 4 degrees changes the value by 1', () => {
  expect(calculateValueDelta(10, 14, SLOW_SPEED, range)).toBe(1);
});

test('a fast turn moves the knob as far as the finger', () => {
  const fromDegrees = convertValueToDegrees(100, range);
  const toDegrees = convertValueToDegrees(150, range);

  expect(
    calculateValueDelta(fromDegrees, toDegrees, FAST_SPEED, range),
  ).toBeCloseTo(50);
});

test("a turn across 6 o'clock is a small change", () => {
  expect(calculateValueDelta(178, -178, SLOW_SPEED, range)).toBe(1);
});
