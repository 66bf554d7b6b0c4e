import type { Translation } from '@/i18n/Translation';

export const settings: Translation<'settings'> = {};
