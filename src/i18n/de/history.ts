import type { Translation } from '@/i18n/Translation';

export const history: Translation<'history'> = {};
