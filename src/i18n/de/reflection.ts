import type { Translation } from '@/i18n/Translation';

export const reflection: Translation<'reflection'> = {};
