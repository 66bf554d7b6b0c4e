import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTimers, pressControls, type RenderedApp } from './renderApp';

export const START = 'metronome-start-button';
export const STOP = 'metronome-stop-button';
export const BPM_INPUT = 'metronome-bpm-input';

const SHEET_TRANSITION_MS = 1000;

/** Opens a sheet with the first control, presses the others in it, and closes it. */
export async function pressInSheet(...testIds: string[]) {
  await pressControls(...testIds, 'sheet-close-button');
  await advanceTimers(SHEET_TRANSITION_MS);
}

/** The events of one touch, in the order that React Native sends them. */
export function touchTapButton() {
  fireEvent(screen.getByTestId('metronome-tap-button'), 'pressIn');
  fireEvent.press(screen.getByTestId('metronome-tap-button'));
}

export function listLayerTimesSec({ clickEngine }: RenderedApp, layer = 'a') {
  return clickEngine.playedClicks
    .filter(click => click.layer === layer)
    .map(({ timeSec }) => Number(timeSec.toFixed(3)));
}

/** Whether the light of a beat or of a poly click, such as `beat-1` or `a-2`, is on. */
export function isLit(name: string) {
  const light = screen.getByTestId(`metronome-${name}-light`, {
    includeHiddenElements: true,
  });
  return (getAnimatedStyle(light) as { opacity: number }).opacity > 0.5;
}
