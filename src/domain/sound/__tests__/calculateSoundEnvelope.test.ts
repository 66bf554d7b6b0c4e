import { calculateSoundEnvelope } from '../calculateSoundEnvelope';
import { SOUND_IDS, type SoundId } from '../soundId';

test.each([1, 10, 24])('returns %d values in [0, 1] that reach 1', barCount => {
  for (const soundId of SOUND_IDS) {
    const envelope = calculateSoundEnvelope(soundId, barCount);
    expect(envelope).toHaveLength(barCount);
    expect(Math.min(...envelope)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...envelope)).toBe(1);
  }
});

test('no two instruments give the same drawing of 10 bars that are 20 points tall', () => {
  const drawings = SOUND_IDS.map(soundId =>
    calculateSoundEnvelope(soundId, 10)
      .map(value => Math.round(value * 20))
      .join(),
  );

  expect(new Set(drawings).size).toBe(SOUND_IDS.length);
});

test('a longer sound has more bars above zero', () => {
  const countBars = (soundId: SoundId) =>
    calculateSoundEnvelope(soundId, 10).filter(value => value > 0).length;

  expect(countBars('bell')).toBeGreaterThan(countBars('woodblock'));
  expect(countBars('woodblock')).toBeGreaterThan(countBars('click'));
});
