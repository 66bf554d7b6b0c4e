import { cadenceScenes } from './cadenceScenes';
import { historyScenes } from './historyScenes';
import { metronomeScenes } from './metronomeScenes';
import { presetScenes } from './presetScenes';
import { sessionScenes } from './sessionScenes';
import { settingsScenes } from './settingsScenes';

export const allScenes = [
  ...metronomeScenes,
  ...presetScenes,
  ...cadenceScenes,
  ...historyScenes,
  ...sessionScenes,
  ...settingsScenes,
];
