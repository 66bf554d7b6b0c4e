import { buildModePatch } from '../configEditing';
import {
  DEFAULT_METRONOME_CONFIG,
  METRONOME_MODES,
  metronomeConfigSchema,
} from '../metronomeConfig';
import { validateMetronomeConfig } from '../validateMetronomeConfig';

const buildRamp = (rampStartBpm: number, rampEndBpm: number) => ({
  ...DEFAULT_METRONOME_CONFIG,
  rampStartBpm,
  rampEndBpm,
});

describe('buildModePatch', () => {
  it.each(METRONOME_MODES)(
    'enters %s with a playable configuration from any ramp',
    mode => {
      const bpms = [40, 41, 100, 419, 420];
      for (const config of bpms.flatMap(start =>
        bpms.map(end => buildRamp(start, end)),
      )) {
        const patched = metronomeConfigSchema.parse({
          ...config,
          ...buildModePatch(config, mode),
        });
        expect(validateMetronomeConfig(patched)).toEqual([]);
      }
    },
  );

  it('keeps a ramp that already has the direction of the mode', () => {
    expect(buildModePatch(buildRamp(60, 132), 'practiceRamp')).toMatchObject({
      rampStartBpm: 60,
      rampEndBpm: 132,
    });
  });

  it('reverses a ramp that has the opposite direction', () => {
    expect(buildModePatch(buildRamp(60, 132), 'countdownRamp')).toMatchObject({
      rampStartBpm: 132,
      rampEndBpm: 60,
    });
  });

  it('changes no ramp field when entering another mode', () => {
    expect(buildModePatch(buildRamp(132, 60), 'poly')).toEqual({
      mode: 'poly',
    });
  });
});
