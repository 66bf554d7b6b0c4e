import { screen } from '@testing-library/react-native';
import { advanceTimers, pressControls, renderApp } from '@test/renderApp';
import { Keyboard } from 'react-native';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderOpenSheet() {
  await renderApp();
  await pressControls('metronome-presets-button');
}

describe('a sheet', () => {
  it('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await renderOpenSheet();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('unmounts when it is closed before its first layout', async () => {
    await renderOpenSheet();

    await pressControls('sheet-close-button');
    await advanceTimers(1000);

    expect(screen.queryByTestId('presets-sheet', INCLUDE_HIDDEN)).toBeNull();
  });

  it('replaces a closing panel when it is opened again', async () => {
    await renderOpenSheet();
    const closingPanel = screen.getByTestId('presets-sheet');

    await pressControls('sheet-close-button', 'metronome-presets-button');
    await advanceTimers(1000);

    expect(screen.getByTestId('presets-sheet') === closingPanel).toBe(false);
  });

  it('is hidden from screen readers under a dialog', async () => {
    await renderOpenSheet();

    await pressControls('presets-save-button');

    expect(screen.getByTestId('presets-sheet', INCLUDE_HIDDEN)).toHaveProp(
      'aria-hidden',
      true,
    );
  });
});
