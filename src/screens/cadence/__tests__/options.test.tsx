import { screen } from '@testing-library/react-native';

import { listSoundTimesSec, renderCadence } from '@test/cadenceScreens';
import {
  CADENCE_RAMP_PLAN,
  ONE_MINUTE_PLAN,
  SIX_SET_PLAN,
} from '@test/playbackFixtures';
import {
  expectTexts,
  pressButton,
  pressControls,
  type RenderedApp,
} from '@test/renderApp';

const pressOption = (testId: string) =>
  pressControls('cadence-options-button', testId, 'sheet-close-button');

async function tapAt160Spm({ clock }: RenderedApp) {
  await pressControls('cadence-finder-button');
  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    await pressControls('cadence-finder-tap-button');
    clock.advanceMs(375);
  }
}

it('shows no chip with the default plan', async () => {
  await renderCadence();

  expect(screen.queryAllByTestId(/^cadence-.*-chip$/)).toEqual([]);
});

it('plays over other audio, and shows a chip for it', async () => {
  const app = await renderCadence();

  await pressOption('settings-mix-audio-switch');
  expectTexts({ 'cadence-mix-chip': 'Over other audio' });
  await pressControls('cadence-start-button');

  expect(app.clickEngine.lastStartOptions).toMatchObject({
    mixWithOtherAudio: true,
  });
});

it('ticks before a rest ends by default, and shows a chip for it', async () => {
  const app = await renderCadence(SIX_SET_PLAN);
  expectTexts({ 'cadence-rest-ticks-chip': 'Rest-end ticks' });

  await pressControls('cadence-start-button');
  await app.advanceClock(271);

  expect(listSoundTimesSec(app, 'restEndTick')).toEqual([267, 268, 269]);
});

it('plays no rest-end tick once the option is off', async () => {
  const app = await renderCadence(SIX_SET_PLAN);

  await pressOption('cadence-rest-ticks-switch');
  await pressControls('cadence-start-button');
  await app.advanceClock(271);

  expect(listSoundTimesSec(app, 'restEndTick')).toEqual([]);
});

it('counts down before the run, outside its totals', async () => {
  const app = await renderCadence(ONE_MINUTE_PLAN);
  await pressOption('cadence-countdown-5');
  expectTexts({ 'cadence-countdown-chip': '5 s countdown' });

  await pressControls('cadence-start-button');
  await app.advanceClock(2);
  expectTexts({ 'run-countdown-value': '3', 'run-elapsed-value': '0:00' });
  await app.advanceClock(13);

  expectTexts({ 'run-spm-value': '170', 'run-elapsed-value': '0:10' });
});

it('offers 168 and 176 for taps at 160 SPM, and sets the picked target', async () => {
  await tapAt160Spm(await renderCadence());
  expect(screen.getByRole('button', { name: '176 SPM, +10%' })).toBeEnabled();

  await pressButton('168 SPM, +5%');

  expect(screen.getByTestId('cadence-spm-input')).toHaveDisplayValue('168');
});

it('sets the start of a ramp to the tapped cadence', async () => {
  await tapAt160Spm(await renderCadence(CADENCE_RAMP_PLAN));

  await pressButton('160 SPM, As tapped');

  expect(
    screen.getByRole('img', { name: 'Plan profile: 160 to 170 SPM' }),
  ).toBeOnTheScreen();
});
