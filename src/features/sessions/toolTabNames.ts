export const TOOL_TAB_NAMES = {
  metronome: 'Metronome',
  cadence: 'Cadence',
} as const;
