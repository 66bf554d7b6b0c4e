import { cadence } from './cadence';
import { common } from './common';
import { history } from './history';
import { metronome } from './metronome';
import { notification } from './notification';
import { presets } from './presets';
import { reflection } from './reflection';
import { run } from './run';
import { session } from './session';
import { settings } from './settings';
import { ui } from './ui';

export const en = {
  cadence,
  common,
  history,
  metronome,
  notification,
  presets,
  reflection,
  run,
  session,
  settings,
  ui,
};
