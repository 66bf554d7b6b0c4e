export const history = {
  loading: 'Loading your history',
  viewsLabel: 'History views',
  views: {
    sessions: 'Sessions',
    progress: 'Progress',
    bests: 'Bests',
    badges: 'Badges',
  },
  streaks: {
    current: 'Current streak',
    longest: 'Longest streak',
    unit_one: 'day',
    unit_other: 'days',
  },
  heatmap: {
    title: 'Last {{weekCount}} weeks',
    label: 'Active time per day',
    total: '{{duration}} in total',
    less: 'Less',
    more: 'More',
  },
  filter: { label: 'Show sessions of', all: 'All' },
  empty: {
    all: {
      title: 'No sessions yet',
      message: 'Play or run for five seconds or more and it shows up here.',
    },
    metronome: {
      title: 'No metronome sessions yet',
      message: 'Play for five seconds or more and it shows up here.',
    },
    cadence: {
      title: 'No runs yet',
      message: 'Run for five seconds or more and it shows up here.',
    },
  },
  openTool: { metronome: 'Open Metronome', cadence: 'Open Cadence' },
  progress: {
    thisWeek: 'This week',
    activeTime: {
      title: 'Active minutes',
      unit: 'min',
      average: 'Weekly average',
      best: 'Best week',
      emptyMessage: 'Play or run, and see your minutes add up week by week.',
    },
    cadence: {
      title: 'Average target cadence',
      noRun: 'No run',
      change: 'Since {{date}}',
      best: 'Highest week',
      emptyMessage: 'Go for a run, and follow your cadence week by week.',
    },
  },
  bests: {
    openHint: 'Opens the session',
    beatsUnit: 'beats',
    longestSession: {
      name: 'Longest session',
      emptyMessage: 'Your longest session will show up here.',
    },
    highestCadence: {
      name: 'Highest cadence',
      emptyMessage: 'Go for a run to set your first personal best.',
    },
    mostBeats: {
      name: 'Most beats',
      emptyMessage: 'Play the metronome to set your first personal best.',
    },
  },
  badges: {
    earnedLabel: '{{name}}, earned: {{status}}. {{goal}}',
    lockedLabel: '{{name}}, locked: {{status}}. {{goal}}',
    firstBeat: {
      name: 'First Beat',
      goal: 'Your first session',
      progress: '{{progress}} of {{target}} session',
    },
    weekStreak: {
      name: 'Week Streak',
      goal: '7 days in a row',
      progress: '{{progress}} of {{target}} days',
    },
    monthStreak: {
      name: 'Month Streak',
      goal: '30 days in a row',
      progress: '{{progress}} of {{target}} days',
    },
    hourClub: {
      name: 'Hour Club',
      goal: 'An hour in one session',
      progress: '{{progress}} of {{target}} minutes',
    },
    club170: {
      name: '170 Club',
      goal: 'A full run at 170 SPM',
      progress: '{{progress}} of {{target}} SPM',
    },
    rampMaster: {
      name: 'Ramp Master',
      goal: '10 completed ramps',
      progress: '{{progress}} of {{target}} ramps',
    },
    polymath: {
      name: 'Polymath',
      goal: '5 Poly Rhythm sessions',
      progress: '{{progress}} of {{target}} sessions',
    },
    reflective: {
      name: 'Reflective',
      goal: '10 reflections written',
      progress: '{{progress}} of {{target}} reflections',
    },
  },
} as const;
