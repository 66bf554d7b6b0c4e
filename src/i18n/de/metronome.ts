import type { Translation } from '@/i18n/Translation';

export const metronome: Translation<'metronome'> = {};
