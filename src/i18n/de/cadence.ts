import type { Translation } from '@/i18n/Translation';

export const cadence: Translation<'cadence'> = {};
