import { fireEvent, screen } from '@testing-library/react-native';

import { renderCadence } from '@test/cadenceScreens';
import {
  CADENCE_RAMP_PLAN,
  ONE_MINUTE_PLAN,
  SIX_SET_PLAN,
} from '@test/playbackFixtures';
import {
  expectTexts,
  pressButton,
  pressControls,
  touchDisabledControl,
  typeNumber,
} from '@test/renderApp';

const getStartButton = () => screen.getByTestId('cadence-start-button');

it('clamps typed values to the ranges of a Fixed Interval', async () => {
  await renderCadence(SIX_SET_PLAN);

  for (const [testId, text, expectedText] of [
    ['cadence-spm-input', '500', '230'],
    ['cadence-spm-input', '20', '100'],
    ['cadence-set-count-input', '51', '50'],
    ['cadence-work-input', '1', '0:05'],
    ['cadence-work-input', '9900', '60:00'],
    ['cadence-rest-input', '1100', '10:00'],
  ] as const) {
    typeNumber(testId, text);
    expect(screen.getByTestId(testId)).toHaveDisplayValue(expectedText);
  }
});

it('reads a run duration as minutes, up to 300', async () => {
  await renderCadence(ONE_MINUTE_PLAN);

  typeNumber('cadence-duration-input', '999');

  expectTexts({ 'cadence-total-value': '5:00:00' });
});

it('sets a common duration with one press', async () => {
  await renderCadence(ONE_MINUTE_PLAN);

  await pressControls('cadence-common-duration-45');

  expectTexts({ 'cadence-total-value': '45:00' });
});

it('previews the total time, steps and profile of a plan', async () => {
  await renderCadence(SIX_SET_PLAN);

  expectTexts({
    'cadence-total-value': '25:30',
    'cadence-steps-value': '2,952',
  });
  expect(
    screen.getByRole('img', { name: 'Plan profile: 164 SPM, 5 rests' }),
  ).toBeOnTheScreen();
});

it('counts the steps of a cued rest', async () => {
  await renderCadence(SIX_SET_PLAN);

  await pressControls('cadence-rest-sound-cue');

  expectTexts({ 'cadence-steps-value': '3,852' });
});

it('disables Start while the rest cue is not below the target', async () => {
  await renderCadence({ ...SIX_SET_PLAN, restCueSpm: 120 });

  typeNumber('cadence-rest-cue-input', '164');

  expectTexts({ 'cadence-plan-error': /at most 163 SPM/ });
  expect(getStartButton()).toBeDisabled();
});

it('names the minimum duration of a steep ramp and sets it on request', async () => {
  await renderCadence({ ...CADENCE_RAMP_PLAN, durationSec: 300 });
  expectTexts({ 'cadence-plan-error': /at least 6 min/ });
  expect(getStartButton()).toBeDisabled();

  await pressButton('Set to 6 min');

  expectTexts({ 'cadence-steps-value': '984' });
  expect(getStartButton()).toBeEnabled();
});

it('disables Start while a ramp ends where it starts', async () => {
  await renderCadence(CADENCE_RAMP_PLAN);

  typeNumber('cadence-ramp-end-input', '158');

  expectTexts({ 'cadence-plan-error': 'End SPM must differ from 158.' });
  expect(getStartButton()).toBeDisabled();
});

it('validates only the fields of the selected mode', async () => {
  await renderCadence({ ...CADENCE_RAMP_PLAN, durationSec: 60 });

  await pressControls('cadence-mode-timed');

  expect(getStartButton()).toBeEnabled();
});

it('starts with a number that is still being typed', async () => {
  await renderCadence();

  fireEvent.changeText(screen.getByTestId('cadence-spm-input'), '182');
  await pressControls('cadence-start-button');

  expectTexts({ 'run-spm-value': '182' });
});

it('stays on Cadence when the number committed by Start makes the plan invalid', async () => {
  await renderCadence(CADENCE_RAMP_PLAN);

  fireEvent.changeText(screen.getByTestId('cadence-duration-input'), '1');
  await pressControls('cadence-start-button');

  expect(screen.getByTestId('cadence-plan-error')).toBeOnTheScreen();
});

it('commits a typed correction when the disabled Start is touched', async () => {
  await renderCadence({ ...CADENCE_RAMP_PLAN, durationSec: 60 });

  fireEvent.changeText(screen.getByTestId('cadence-duration-input'), '20');
  touchDisabledControl('cadence-start-button');

  expect(getStartButton()).toBeEnabled();
});

it('loads a saved plan and shows its name', async () => {
  await renderCadence(SIX_SET_PLAN);
  await pressControls('cadence-presets-button', 'presets-save-button');
  fireEvent.changeText(screen.getByTestId('presets-name-input'), 'Track');
  await pressButton('Save');
  await pressControls('sheet-close-button', 'cadence-mode-regular');
  expect(screen.queryByTestId('cadence-plan-name')).toBeNull();

  await pressControls('cadence-presets-button');
  await pressButton('Track, 164, Fixed Interval · 25:30');

  expectTexts({ 'cadence-plan-name': 'Track', 'cadence-total-value': '25:30' });
});
