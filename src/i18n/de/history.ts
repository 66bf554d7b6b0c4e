import type { Translation } from '@/i18n/Translation';

export const history: Translation<'history'> = {
  loading: 'Verlauf wird geladen',
  viewsLabel: 'Ansichten des Verlaufs',
  views: {
    sessions: 'Einheiten',
    progress: 'Trend',
    bests: 'Rekorde',
    badges: 'Abzeichen',
  },
  streaks: {
    current: 'Aktuelle Serie',
    longest: 'Längste Serie',
    unit_one: 'Tag',
    unit_other: 'Tage',
  },
  heatmap: {
    title: 'Letzte {{weekCount}} Wochen',
    label: 'Aktive Zeit pro Tag',
    total: 'Gesamt {{duration}}',
    less: 'Wenig',
    more: 'Viel',
  },
  filter: { label: 'Einheiten filtern', all: 'Alle' },
  empty: {
    all: {
      title: 'Noch keine Einheiten',
      message:
        'Spiel oder lauf mindestens fünf Sekunden, dann erscheint die Einheit hier.',
    },
    metronome: {
      title: 'Noch keine Metronom-Einheiten',
      message:
        'Spiel mindestens fünf Sekunden, dann erscheint die Einheit hier.',
    },
    cadence: {
      title: 'Noch keine Läufe',
      message: 'Lauf mindestens fünf Sekunden, dann erscheint der Lauf hier.',
    },
  },
  openTool: { metronome: 'Metronom öffnen', cadence: 'Kadenz öffnen' },
  progress: {
    thisWeek: 'Diese Woche',
    activeTime: {
      title: 'Aktive Minuten',
      unit: 'Min.',
      average: 'Wochenschnitt',
      best: 'Beste Woche',
      emptyMessage:
        'Spiel oder lauf, und sieh deine Minuten Woche für Woche wachsen.',
    },
    cadence: {
      title: 'Mittlere Zielkadenz',
      noRun: 'Kein Lauf',
      change: 'Seit {{date}}',
      best: 'Höchste Woche',
      emptyMessage: 'Geh laufen und verfolge deine Kadenz Woche für Woche.',
    },
  },
  bests: {
    openHint: 'Öffnet die Einheit',
    beatsUnit: 'Schläge',
    longestSession: {
      name: 'Längste Einheit',
      emptyMessage: 'Hier steht bald deine längste Einheit.',
    },
    highestCadence: {
      name: 'Höchste Kadenz',
      emptyMessage: 'Geh laufen und stell deinen ersten Kadenzrekord auf.',
    },
    mostBeats: {
      name: 'Meiste Schläge',
      emptyMessage: 'Üb mit dem Metronom und stell deinen ersten Rekord auf.',
    },
  },
  badges: {
    earnedLabel: '{{name}}, erhalten: {{status}}. {{goal}}',
    lockedLabel: '{{name}}, noch offen: {{status}}. {{goal}}',
    firstBeat: {
      name: 'Erster Schlag',
      goal: 'Deine erste Einheit',
      progress: '{{progress}} von {{target}} Einheit',
    },
    weekStreak: {
      name: 'Wochenserie',
      goal: '7 Tage in Folge',
      progress: '{{progress}} von {{target}} Tagen',
    },
    monthStreak: {
      name: 'Monatsserie',
      goal: '30 Tage in Folge',
      progress: '{{progress}} von {{target}} Tagen',
    },
    hourClub: {
      name: 'Stundenclub',
      goal: 'Eine Stunde am Stück',
      progress: '{{progress}} von {{target}} Minuten',
    },
    club170: {
      name: '170er-Club',
      goal: 'Ein Lauf mit 170 SPM',
      progress: '{{progress}} von {{target}} SPM',
    },
    rampMaster: {
      name: 'Rampenprofi',
      goal: '10 ganze Rampen',
      progress: '{{progress}} von {{target}} Rampen',
    },
    polymath: {
      name: 'Multitalent',
      goal: '5-mal Polyrhythmus',
      progress: '{{progress}} von {{target}} Einheiten',
    },
    reflective: {
      name: 'Reflektiert',
      goal: '10 Reflexionen',
      progress: '{{progress}} von {{target}} Reflexionen',
    },
  },
};
