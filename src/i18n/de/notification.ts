import type { Translation } from '@/i18n/Translation';

export const notification: Translation<'notification'> = {};
