import { calculateDecayFactor, FADE_OUT_RATIO } from './amplitude';
import { getSoundParameters } from './getSoundParameters';
import type { PlayableSoundId } from './soundId';
import type { SoundComponent, SoundParameters } from './soundParameters';

/** All sounds share one time axis, so a longer sound has more tall bars. */
const AXIS_DURATION_SEC = 0.4;

/** Stretches the start of the axis, where the short sounds differ. */
const AXIS_EXPONENT = 2.2;

/** Perceived loudness grows with about this power of amplitude. */
const LOUDNESS_EXPONENT = 0.6;

function calculateComponentAmplitude(
  component: SoundComponent,
  timeSec: number,
): number {
  const elapsedSec = timeSec - (component.startSec ?? 0);
  if (elapsedSec < 0) return 0;
  const attackSec = component.type === 'noise' ? (component.attackSec ?? 0) : 0;
  const attack = elapsedSec < attackSec ? elapsedSec / attackSec : 1;
  return (
    component.gain *
    attack *
    calculateDecayFactor(elapsedSec, component.decaySec)
  );
}

function calculateAmplitude(
  { durationSec, components }: SoundParameters,
  timeSec: number,
): number {
  const fade = (durationSec - timeSec) / (durationSec * FADE_OUT_RATIO);
  const amplitudes = components.map(component =>
    calculateComponentAmplitude(component, timeSec),
  );
  return Math.hypot(...amplitudes) * Math.min(1, Math.max(0, fade));
}

/** The loudness of a sound over time as `barCount` values in [0, 1], of which the largest is 1. */
export function calculateSoundEnvelope(
  soundId: PlayableSoundId,
  barCount: number,
): number[] {
  const parameters = getSoundParameters(soundId);
  const amplitudes = Array.from({ length: barCount }, (_, barIndex) =>
    calculateAmplitude(
      parameters,
      AXIS_DURATION_SEC * (barIndex / barCount) ** AXIS_EXPONENT,
    ),
  );
  const peak = Math.max(...amplitudes);
  return amplitudes.map(amplitude => (amplitude / peak) ** LOUDNESS_EXPONENT);
}
