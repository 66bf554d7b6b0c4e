import { fireEvent, screen } from '@testing-library/react-native';

import type { Session } from '@/domain/history/session';

import {
  advanceTimers,
  pressControls,
  renderApp,
  renderAppWithRecords,
  type RenderedApp,
} from './renderApp';

/** Launches again on what `app` has stored, as after a kill: the root's unmount writes nothing. */
export function relaunchApp(app: RenderedApp) {
  const storage = app.storage.clone();
  screen.unmount();
  return renderApp({ storage, clock: app.clock });
}

export async function playMetronome(app: RenderedApp, durationSec: number) {
  await pressControls('tab-metronome', 'metronome-start-button');
  await app.advanceClock(durationSec);
  await pressControls('metronome-stop-button');
}

export const querySessionRows = () =>
  screen.queryAllByTestId('history-session-row');

export async function openFirstSession() {
  await pressControls('tab-history');
  fireEvent.press(querySessionRows()[0]!);
  await advanceTimers(0);
}

/** Launches the app and opens the Session Detail of `session`. */
export async function renderSessionDetail(
  session: Session,
  records: Record<string, unknown> = {},
) {
  const app = await renderAppWithRecords({ sessions: [session], ...records });
  await openFirstSession();
  return app;
}

export function typeNote(text: string) {
  fireEvent.changeText(screen.getByTestId('reflection-note-input'), text);
}

export const readHistory = (app: RenderedApp) =>
  app.application.history.getStore().getState();
