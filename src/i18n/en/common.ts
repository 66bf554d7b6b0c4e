export const common = {
  tools: { metronome: 'Metronome', cadence: 'Cadence' },
  modes: {
    metronome: {
      regular: 'Regular',
      practiceRamp: 'Practice Ramp',
      countdownRamp: 'Countdown Ramp',
      poly: 'Poly Rhythm',
      loopFermata: 'Loop/Fermata',
    },
    cadence: {
      regular: 'Regular',
      timed: 'Timed Run',
      fixedInterval: 'Fixed Interval',
      customInterval: 'Custom Interval',
      ramp: 'Cadence Ramp',
    },
  },
  rateUnits: { metronome: 'BPM', cadence: 'SPM' },
} as const;
