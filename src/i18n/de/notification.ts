import type { Translation } from '@/i18n/Translation';

export const notification: Translation<'notification'> = {
  playback: {
    metronome: '{{rate}} BPM',
    cadence: '{{rate}} SPM',
    set: 'Satz {{setNumber}}/{{setCount}} · {{rate}} SPM',
    rest: 'Pause nach Satz {{setNumber}}/{{setCount}} · Danach: {{nextRate}} SPM',
    paused: 'Angehalten · {{status}}',
  },
  interrupted: {
    focusLoss: 'Von einer anderen App angehalten',
    headphonesDisconnected: 'Angehalten: Kopfhörer getrennt',
    outputFailure: 'Angehalten: Der Ton ist ausgefallen',
    body: 'Öffne Corrente, um weiterzumachen.',
  },
  runComplete: {
    title: 'Lauf geschafft',
    body: 'Öffne Corrente, um deine Zusammenfassung zu sehen.',
  },
  deniedHint:
    'Erlaube Mitteilungen in den Systemeinstellungen, damit du erfährst, wenn Corrente im Hintergrund anhält oder fertig ist.',
  dismissHint: 'Hinweis schließen',
};
