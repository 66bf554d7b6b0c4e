import type { Scene } from './Scene';

export const cadenceScenes: Scene[] = [];
