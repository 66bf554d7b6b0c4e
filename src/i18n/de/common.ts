import type { Translation } from '@/i18n/Translation';

export const common: Translation<'common'> = {
  tools: { metronome: 'Metronom', cadence: 'Kadenz' },
  modes: {
    metronome: {
      regular: 'Normal',
      practiceRamp: 'Tempo steigern',
      countdownRamp: 'Tempo senken',
      poly: 'Polyrhythmus',
      loopFermata: 'Loop/Fermate',
    },
    cadence: {
      regular: 'Normal',
      timed: 'Auf Zeit',
      fixedInterval: 'Feste Intervalle',
      customInterval: 'Eigene Intervalle',
      ramp: 'Kadenzrampe',
    },
  },
  rateUnits: { metronome: 'BPM', cadence: 'SPM' },
};
