import type { Scene } from './Scene';

export const sessionScenes: Scene[] = [];
