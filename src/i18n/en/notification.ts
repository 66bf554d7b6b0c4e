export const notification = {
  playback: {
    metronome: '{{rate}} BPM',
    cadence: '{{rate}} SPM',
    set: 'Set {{setNumber}}/{{setCount}} · {{rate}} SPM',
    rest: 'Rest after set {{setNumber}}/{{setCount}} · Next: {{nextRate}} SPM',
    paused: 'Paused · {{status}}',
  },
  interrupted: {
    focusLoss: 'Paused by another app',
    headphonesDisconnected: 'Paused: headphones disconnected',
    outputFailure: 'Paused: the sound stopped',
    body: 'Open Corrente to resume.',
  },
  runComplete: {
    title: 'Run complete',
    body: 'Open Corrente to see your summary.',
  },
  deniedHint:
    'Allow notifications in your phone’s settings to be told when Corrente pauses or finishes in the background.',
  dismissHint: 'Dismiss hint',
} as const;
