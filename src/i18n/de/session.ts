import type { Translation } from '@/i18n/Translation';

export const session: Translation<'session'> = {};
