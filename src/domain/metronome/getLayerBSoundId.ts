import type { SoundId } from '@/domain/sound/soundId';

import type { MetronomeConfig } from './metronomeConfig';

/** The chosen sound of poly layer B, or else one that differs from layer A's. */
export function getLayerBSoundId({
  soundId,
  soundIdB,
}: MetronomeConfig): SoundId {
  return soundIdB ?? (soundId === 'cowbell' ? 'woodblock' : 'cowbell');
}
