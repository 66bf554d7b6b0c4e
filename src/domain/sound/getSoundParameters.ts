import { CUE_SOUNDS } from './cueSounds';
import { SOUND_CATALOGUE } from './soundCatalogue';
import type { CueSoundId, PlayableSoundId } from './soundId';
import type { SoundParameters } from './soundParameters';

function isCueSoundId(soundId: PlayableSoundId): soundId is CueSoundId {
  return soundId in CUE_SOUNDS;
}

export function getSoundParameters(soundId: PlayableSoundId): SoundParameters {
  return isCueSoundId(soundId)
    ? CUE_SOUNDS[soundId]
    : SOUND_CATALOGUE[soundId].parameters;
}
