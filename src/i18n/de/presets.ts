import type { Translation } from '@/i18n/Translation';

export const presets: Translation<'presets'> = {
  metronome: {
    title: 'Vorlagen',
    emptyTitle: 'Noch keine Vorlagen',
    emptyMessage:
      'Speichere die aktuellen Einstellungen und hol sie mit einem Tipp zurück.',
    createTitle: 'Neue Vorlage',
    namePlaceholder: 'Tonleitern',
  },
  cadence: {
    title: 'Pläne',
    emptyTitle: 'Noch keine Pläne',
    emptyMessage:
      'Speichere den aktuellen Lauf und hol ihn mit einem Tipp zurück.',
    createTitle: 'Neuer Plan',
    namePlaceholder: 'Dienstagsintervalle',
  },
  rowLabel: '{{name}}, {{rate}}, {{summary}}',
  loadedRowLabel: '{{name}}, {{rate}}, {{summary}}, geladen',
  actionsLabel: 'Aktionen für {{name}}',
  saveAsNew: 'Neu speichern',
  name: 'Name',
  nameErrors: {
    empty: 'Gib einen Namen ein.',
    tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
  },
  save: 'Speichern',
  rename: 'Umbenennen',
  overwrite: 'Überschreiben',
  overwriteTitle: '„{{name}}“ überschreiben?',
  overwriteMessage:
    'Die gespeicherten Einstellungen werden durch die aktuellen ersetzt.',
  moveUp: 'Nach oben',
  moveDown: 'Nach unten',
  delete: 'Löschen',
  deleteTitle: '„{{name}}“ löschen?',
  deleteMessage: 'Deine bisherigen Einheiten bleiben im Verlauf.',
};
