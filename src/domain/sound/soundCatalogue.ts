import { BONGO, CONGA, KICK, RIMSHOT, SNARE } from './instruments/drums';
import { BEEP, CLICK } from './instruments/electronic';
import { CLAP, SHAKER, SNAP } from './instruments/hand';
import {
  BELL,
  COWBELL,
  HIHAT,
  TAMBOURINE,
  TRIANGLE,
} from './instruments/metal';
import { CLAVE, MARIMBA, WOODBLOCK } from './instruments/wood';
import type { SoundId } from './soundId';
import type { SoundParameters } from './soundParameters';

type Sound<Id extends SoundId> = Readonly<{
  id: Id;
  name: string;
  parameters: SoundParameters;
}>;

/** A phone speaker reproduces little below 400 Hz, so every sound has strong components above that. */
export const SOUND_CATALOGUE: { readonly [Id in SoundId]: Sound<Id> } = {
  woodblock: { id: 'woodblock', name: 'Woodblock', parameters: WOODBLOCK },
  clave: { id: 'clave', name: 'Clave', parameters: CLAVE },
  rimshot: { id: 'rimshot', name: 'Rimshot', parameters: RIMSHOT },
  cowbell: { id: 'cowbell', name: 'Cowbell', parameters: COWBELL },
  bell: { id: 'bell', name: 'Bell', parameters: BELL },
  triangle: { id: 'triangle', name: 'Triangle', parameters: TRIANGLE },
  hihat: { id: 'hihat', name: 'Hi-hat', parameters: HIHAT },
  tambourine: { id: 'tambourine', name: 'Tambourine', parameters: TAMBOURINE },
  shaker: { id: 'shaker', name: 'Shaker', parameters: SHAKER },
  bongo: { id: 'bongo', name: 'Bongo', parameters: BONGO },
  conga: { id: 'conga', name: 'Conga', parameters: CONGA },
  kick: { id: 'kick', name: 'Kick', parameters: KICK },
  snare: { id: 'snare', name: 'Snare', parameters: SNARE },
  clap: { id: 'clap', name: 'Clap', parameters: CLAP },
  snap: { id: 'snap', name: 'Snap', parameters: SNAP },
  marimba: { id: 'marimba', name: 'Marimba', parameters: MARIMBA },
  beep: { id: 'beep', name: 'Beep', parameters: BEEP },
  click: { id: 'click', name: 'Click', parameters: CLICK },
};
