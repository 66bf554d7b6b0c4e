import type { Translation } from '@/i18n/Translation';

export const presets: Translation<'presets'> = {};
