import { getTempoMarking } from '../getTempoMarking';

it.each([
  [40, 'Largo'],
  [60, 'Larghetto'],
  [80, 'Andante'],
  [119, 'Moderato'],
  [120, 'Allegro'],
  [173, 'Vivace'],
  [420, 'Prestissimo'],
])('marks %d BPM as %s', (bpm, expectedMarking) => {
  expect(getTempoMarking(bpm)).toBe(expectedMarking);
});
