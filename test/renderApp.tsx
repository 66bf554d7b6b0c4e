import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { getApplication } from '@/application/Application';
import type { Session } from '@/domain/history/session';

import { createTestServices } from './createTestServices';
import { InMemoryStorage } from './InMemoryStorage';

const FRAME_MS = 17;

/** Renders the whole app on fakes. Pass another test's `storage.clone()` to simulate a restart. */
export async function renderApp(
  options?: Parameters<typeof createTestServices>[0],
) {
  const services = createTestServices(options);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTimers(FRAME_MS);

  return {
    ...services,
    services,
    application: getApplication(services),
    /** Called once for each React commit. */
    onRender,
    /** Moves the audio clock and the wall clock, then draws one frame. */
    advanceClock: async (durationSec: number) => {
      act(() => {
        services.clock.advanceMs(durationSec * 1000);
        services.clickEngine.advanceSec(durationSec);
      });
      await advanceTimers(FRAME_MS);
    },
    setAppActive: async (isActive: boolean) => {
      act(() => services.appLifecycle.setActive(isActive));
      await advanceTimers(FRAME_MS);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the app on a store that has `records` under their keys. */
export function renderAppWithRecords(records: Record<string, unknown>) {
  const entries = Object.entries(records).map(
    ([key, value]) => [key, JSON.stringify(value)] as const,
  );
  return renderApp({
    storage: new InMemoryStorage(Object.fromEntries(entries)),
  });
}

/** Runs the JS timers, frames and promises. The audio clock stands still. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(element: ReturnType<typeof screen.getByTestId>) {
  fireEvent.press(element);
  await advanceTimers(FRAME_MS);
}

/** Presses each control in turn. */
export async function pressControls(...testIds: string[]) {
  for (const testId of testIds) await pressElement(screen.getByTestId(testId));
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole('button', { name }));
}

/** Types into a NumberInput and submits. */
export function typeNumber(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  fireEvent(screen.getByTestId(testId), 'submitEditing');
}

/** Delivers two presses before React renders, as React Native does when the JS thread was busy. */
export async function pressTwiceBeforeRender(testId: string) {
  const element = screen.getByTestId(testId);
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await advanceTimers(FRAME_MS);
}

/** A disabled control is no responder, so only its ancestors receive the touch. */
export function touchDisabledControl(testId: string) {
  expect(screen.getByTestId(testId)).toBeDisabled();
  fireEvent(screen.getByTestId(testId).parent!, 'touchStart');
}

/** Checks the whole text of each element, by test id. */
export function expectTexts(expectedTexts: Record<string, string | RegExp>) {
  for (const [testId, text] of Object.entries(expectedTexts))
    expect(screen.getByTestId(testId)).toHaveTextContent(text);
}

export function readStoredSessions({ storage }: RenderedApp) {
  return JSON.parse(storage.values.get('sessions') ?? '[]') as Session[];
}
