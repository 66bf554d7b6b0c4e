import { screen } from '@testing-library/react-native';

import {
  listSoundTimesSec,
  renderCadence,
  renderRun,
} from '@test/cadenceScreens';
import { SIX_SET_PLAN } from '@test/playbackFixtures';
import {
  expectTexts,
  pressControls,
  readStoredSessions,
  typeNumber,
} from '@test/renderApp';

it('check 7: a 1 min timed run at 170 SPM plays with the screen locked and shows 170 steps', async () => {
  const app = await renderCadence();
  await pressControls('cadence-mode-timed');
  typeNumber('cadence-spm-input', '170');
  typeNumber('cadence-duration-input', '1');
  await pressControls('cadence-start-button');

  await app.setAppActive(false);
  await app.advanceClock(65);
  await app.setAppActive(true);

  expect(listSoundTimesSec(app, 'woodblock')).toHaveLength(170);
  expect(app.clickEngine.isRunning).toBe(false);
  expectTexts({ 'summary-steps-value': '170' });
});

it('check 8: two 30 s sets change from 160 to 175 SPM with a chime and make one 60 s session', async () => {
  const app = await renderCadence();
  await pressControls('cadence-mode-customInterval');
  typeNumber('cadence-set-1-spm-input', '160');
  typeNumber('cadence-set-1-duration-input', '30');
  typeNumber('cadence-set-2-spm-input', '175');
  typeNumber('cadence-set-2-duration-input', '30');
  await pressControls('cadence-start-button');

  await app.advanceClock(29.9);
  expectTexts({ 'run-spm-value': '160' });
  await app.advanceClock(0.1);
  expectTexts({ 'run-spm-value': '175' });
  await app.advanceClock(30);

  expect(listSoundTimesSec(app, 'workChime')).toEqual([30]);
  expectTexts({ 'summary-steps-value': '168' });
  await pressControls('summary-done-button', 'tab-history');
  expect(screen.getByTestId('history-session-row')).toHaveTextContent(
    /Custom Interval.*1:00/,
  );
});

it('plays, ends and saves a plan with 600 s silent rests without a timer or a render in the background', async () => {
  const app = await renderRun({
    ...SIX_SET_PLAN,
    setCount: 3,
    workSec: 60,
    restSec: 600,
  });
  await app.setAppActive(false);
  app.onRender.mockClear();

  // Outside act(), so no timer or frame runs, and a React update would fail the test.
  app.clickEngine.advanceSec(1390);
  await Promise.resolve();

  expect(listSoundTimesSec(app, 'workChime')).toEqual([660, 1320]);
  expect(listSoundTimesSec(app, 'woodblock')).toHaveLength(3 * 164);
  expect(readStoredSessions(app)).toMatchObject([
    { activeSec: 1380, completed: true },
  ]);
  expect(app.onRender).not.toHaveBeenCalled();

  await app.setAppActive(true);
  expectTexts({ 'summary-steps-value': '492' });
});
