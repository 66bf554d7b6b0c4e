import type { Scene } from './Scene';

export const metronomeScenes: Scene[] = [];
