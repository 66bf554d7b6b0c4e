import type { Translation } from '@/i18n/Translation';

export const run: Translation<'run'> = {};
