import type { Translation } from '@/i18n/Translation';

export const run: Translation<'run'> = {
  set: 'Satz {{setNumber}}/{{setCount}}',
  banner: {
    countdown: 'Mach dich bereit',
    rest: 'PAUSE',
    restCue: 'Klick: {{rate}} SPM',
    nextRest: 'Danach: {{duration}} Pause',
    nextSet: 'Danach: {{duration}} mit {{rate}} SPM',
    lastSet: 'Letzter Satz',
    openEnded: 'Ohne Zeitlimit',
    endsWithChime: 'Am Ziel ertönt ein Signal',
  },
  nextRate: 'Danach: {{rate}} SPM',
  paused: {
    user: 'Angehalten',
    focusLoss: 'Durch Anruf oder andere App angehalten',
    headphonesDisconnected: 'Angehalten: Kopfhörer getrennt',
    outputFailure: 'Angehalten: Der Ton ist ausgefallen',
    appClosed: 'Beim Schließen der App angehalten',
    hint: 'Mach dort weiter, wo du aufgehört hast.',
    outputFailureHint: 'Prüfe Lautsprecher oder Kopfhörer.',
  },
  ring: {
    stepsPerMinute: 'Schritte/Min.',
    startsIn: 'Start in',
    restEndsIn: 'Pause endet in',
    leftInSet: 'Noch {{duration}} im Satz',
    changesIn: 'Wechsel in {{duration}}',
  },
  stats: { elapsed: 'Gelaufen', remaining: 'Übrig', steps: 'Schritte (ca.)' },
  controls: {
    stop: 'Stopp',
    pause: 'Anhalten',
    resume: 'Fortsetzen',
    skipSet: 'Satz beenden',
    skipRest: 'Pause beenden',
  },
  lock: {
    lock: 'Sperren',
    holdToUnlock: 'Zum Entsperren halten',
    unlock: 'Entsperren',
  },
  stopDialog: {
    title: 'Lauf beenden?',
    message: 'Was du bisher gelaufen bist, kommt in deinen Verlauf.',
    tooShortMessage:
      'Ein Lauf unter {{seconds}} Sekunden wird nicht gespeichert.',
    confirm: 'Lauf beenden',
    cancel: 'Weiterlaufen',
  },
  tooShortTitle: 'Lauf nicht gespeichert',
  tooShortMessage: 'Er war kürzer als {{seconds}} Sekunden.',
};
