import type { Translation } from '@/i18n/Translation';

export const ui: Translation<'ui'> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  increment: '{{label}} erhöhen',
  decrement: '{{label}} verringern',
};
