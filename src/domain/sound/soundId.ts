import { z } from 'zod';

/** The instruments that users choose from, in the order of the sound picker. */
export const SOUND_IDS = [
  'woodblock',
  'clave',
  'rimshot',
  'cowbell',
  'bell',
  'triangle',
  'hihat',
  'tambourine',
  'shaker',
  'bongo',
  'conga',
  'kick',
  'snare',
  'clap',
  'snap',
  'marimba',
  'beep',
  'click',
] as const;

export const soundIdSchema = z.enum(SOUND_IDS);

export type SoundId = z.infer<typeof soundIdSchema>;

/** Signals that the app plays itself. They are not selectable and never stored. */
export type CueSoundId =
  'countIn' | 'restEndTick' | 'workChime' | 'restChime' | 'finishChime';

export type PlayableSoundId = SoundId | CueSoundId;

/** In ascending order. `downbeat` is an accented beat 1. */
export type ClickPitch = 'normal' | 'accent' | 'downbeat';

export const DEFAULT_SOUND_ID: SoundId = 'woodblock';
